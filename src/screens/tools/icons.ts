import type { Tool } from '../../utils/media/tools/catalogue';

export const TOOL_ICONS: Record<Tool, string> = {
  compress: 'arrow-collapse-vertical',
  convert: 'swap-horizontal',
  audio: 'music-note',
  trim: 'content-cut',
};

/** Beside the words that say whether the picture is copied or encoded. */
export const ROUTE_ICONS = { copy: 'lightning-bolt', encode: 'timer-sand' };
