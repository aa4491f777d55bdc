import { FORMATS } from '../formats';
import type { FileFacts, Track, VideoTrack } from '../source/facts';

// Without these lists, a playlist named .mp4 makes FFmpeg read other files, or the network.
const READERS =
  'mov,matroska,avi,mpegts,mpeg,mpegvideo,flv,asf,ogg,mxf,dv,mp3,aac,wav,flac,aiff,caf,amr';
const PROTOCOLS = 'file,ffkitsaf';

/** A broadcast file is searched by decoding time, which runs up to this far before a frame is shown. */
const CLOCK_LEAD_MS = 1000;

export const seconds = (ms: number): string => (ms / 1000).toFixed(6);

/** Opens the input, for both ffmpeg and ffprobe. */
export const inputArguments = (url: string, readers = READERS): string[] => [
  ...['-hide_banner', '-v', 'warning'],
  ...['-format_whitelist', readers, '-protocol_whitelist', PROTOCOLS],
  ...['-i', url],
];

/** MP4 and Matroska state their tracks in the header, so no frame has to be decoded to find them. */
export const trustingTheHeader = ({ container }: Pick<FileFacts, 'container'>): string[] =>
  container !== 'other' && ['mov', 'matroska'].includes(FORMATS[container].reader)
    ? ['-nofind_stream_info']
    : [];

/** Where to start reading, so that the frame at `atMs` can be decoded. */
export function seekFor({ clock }: FileFacts, video: VideoTrack | null, atMs: number): number {
  if (clock.seeking === 'clock') {
    const keyMs = video ? Math.max(0, ...video.keyframesMs.filter(ms => ms <= atMs)) : atMs;
    return Math.max(0, keyMs - CLOCK_LEAD_MS);
  }
  return clock.seeking === 'index' ? Math.max(0, atMs) : 0;
}

export interface Reading {
  source: FileFacts;
  /** The tracks that are used. */
  tracks: readonly Track[];
  seekMs: number;
  /** The source's time that becomes zero. What is read before it has a negative time. */
  originMs: number;
}

/** Opens the input for ffmpeg, on the timeline that the facts use. */
export function readingArguments(reading: Reading, url: string): string[] {
  const { source, tracks, seekMs } = reading;
  const { broadcast, seeking, longestPauseMs } = source.clock;
  // FFmpeg starts a broadcast file's clock with the first track that is used.
  const zeroMs = broadcast ? Math.max(seekMs, Math.min(...tracks.map(t => t.startMs))) : seekMs;
  const offsetMs = zeroMs - (seeking === 'none' ? 0 : reading.originMs);
  // It takes a gap of over ten seconds for a jump, and closes it in that track alone. So too an offset.
  const gapMs = broadcast ? Math.max(longestPauseMs, Math.abs(offsetMs) + 5000) : 0;
  return [
    ...(gapMs > 9000 ? ['-dts_delta_threshold', seconds(gapMs + 1000)] : []),
    ...(source.unfinished && !broadcast ? ['-fflags', '+discardcorrupt'] : []),
    ...(seekMs > 0 ? ['-noaccurate_seek', '-ss', seconds(seekMs)] : []),
    ...(offsetMs === 0 ? [] : ['-itsoffset', seconds(offsetMs)]),
    ...inputArguments(url),
  ];
}

/**
 * Where there is no seeking, a filter moves the origin. FFmpeg ignores `-itsoffset` on a bare stream,
 * which has no clock, and undoes it on a clock that jumps.
 */
export function ownClock(
  { clock }: FileFacts,
  video: VideoTrack | null,
  originMs: number,
): string[] {
  if (clock.seeking !== 'none' || originMs === 0) {
    return [];
  }
  const bare =
    video && !clock.broadcast ? `-STARTPTS+${seconds(video.startMs + video.leadInMs)}/TB` : '';
  return [`${video ? 'setpts' : 'asetpts'}=PTS${bare}-${seconds(originMs)}/TB`];
}
