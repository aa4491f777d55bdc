// Without these lists, a playlist named .mp4 makes FFmpeg read other files, or the network.
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,mxf,dv';
const PROTOCOLS = 'file,ffkitsaf';

/** Opens the input, for both ffmpeg and ffprobe. */
export const inputArguments = (url: string): string[] => [
  ...['-hide_banner', '-v', 'warning'],
  ...['-format_whitelist', CONTAINERS, '-protocol_whitelist', PROTOCOLS],
  ...['-i', url],
];
