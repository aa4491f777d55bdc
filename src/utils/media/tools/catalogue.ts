import { planCompress } from './compress';
import type { Plan } from '../plan/plan';
import type { CompressSettings } from './presets';
import type { SourceMedia } from '../source/facts';

interface SettingsByTool {
  compress: CompressSettings;
}

export type Tool = keyof SettingsByTool;

export type Request<T extends Tool = Tool> = {
  [K in T]: { tool: K; settings: SettingsByTool[K] };
}[T];

export const TOOLS: {
  [K in Tool]: {
    label: string;
    icon: string;
    plan(source: SourceMedia, settings: SettingsByTool[K]): Plan;
  };
} = {
  compress: { label: 'Compress', icon: 'arrow-collapse-vertical', plan: planCompress },
};

export const planRequest = <T extends Tool>(source: SourceMedia, request: Request<T>): Plan =>
  TOOLS[request.tool].plan(source, request.settings);
