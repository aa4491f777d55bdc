import type { Tool } from '../../utils/media/tools/catalogue';

export const TOOL_ICONS: Record<Tool, string> = {
  compress: 'arrow-collapse-vertical',
  convert: 'swap-horizontal',
  audio: 'music-note',
  trim: 'content-cut',
};
