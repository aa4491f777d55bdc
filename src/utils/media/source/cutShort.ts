import { finite, positive, type Fields } from './fields';
import type { Report } from './report';

/** How far the packets may end before the header says, in seconds. */
const SLACK = 0.1;
/** Where the header only states a duration, writers round it freely. */
const LOOSE_SLACK = 1;
const HOLE = 0.5;

/** A recording that was cut off has no index. The low score marks a file that is no MP4 at all. */
export const lacksItsIndex = (log: string): boolean =>
  log.includes('moov atom not found') && !log.includes('low score');

/**
 * Whether the file holds less than its header promises. On a report of the ends alone, true means
 * only that a whole read must decide.
 */
export function isCutShort(report: Report, video: Fields, audio: Fields | undefined): boolean {
  if (report.isBroadcast) {
    return false;
  }
  const chosen = audio ? [video, audio] : [video];
  if (chosen.some(stream => report.timeline(stream).endsTorn)) {
    return true;
  }
  // Matroska's reader skips a damaged stretch, which then looks like a pause.
  if (
    /EBML number|exceeds containing/.test(report.log) &&
    report.timeline(video).longestGap > HOLE
  ) {
    return true;
  }
  const lacksFrames = (stream: Fields, statedEnd: number) => {
    const { packets, end } = report.timeline(stream);
    return packets < Number(stream.nb_frames) && statedEnd - end > SLACK;
  };
  const frames = positive(video.nb_frames);
  if (frames && report.isMp4) {
    return chosen.some(s => lacksFrames(s, (finite(s.start_time) ?? 0) + Number(s.duration)));
  }
  if (frames && report.format.format_name === 'avi') {
    // FFmpeg shortens a cut AVI's duration to fit the file, but leaves its frame count.
    return lacksFrames(video, frames * (positive(video.time_base) ?? 0));
  }
  if (report.log.includes('Estimating duration from bitrate')) {
    return false;
  }
  const end = Math.max(...report.streams.map(stream => report.timeline(stream).end));
  const slack = report.log.includes('File ended prematurely') ? SLACK : LOOSE_SLACK;
  return Number(report.format.duration) - end > slack;
}
