/** Commands that take single frames: as a JPEG for the screens, or as a few numbers for the judge. */
import { fitSize } from '../plan/bits';
import type { FileFacts, VideoTrack } from '../source/facts';
import { ownRotation, pictureFilters } from './filters';
import { ownClock, readingArguments, seekFor, trustingTheHeader } from './input';

export const GLIMPSE_SIDE = 32;
/** A glimpse is text, since that is all that every platform can read back. Each level is a character. */
export const GLIMPSE_LEVELS = { first: 32, step: 255 / 94 };
/** Tone-mapping does not commute with averaging, so it is done before the picture is tiny. */
const GLIMPSE_VIA_SIDE = 144;

/** A seek to just before an open keyframe lands on it, from where those frames cannot be decoded. */
const OPEN_GROUP_MS = 280;

/** FFmpeg stops only once the frame after the last is due, so with a long step it would decode on. */
export const SHORTEST_STEP_MS = 4;

/** Someone is waiting for a still. */
const STILL_REACH_MS = 20_000;

export interface FrameAt {
  source: FileFacts;
  video: VideoTrack;
  atMs: number;
  path: string;
  tablePath: string;
}

interface Take {
  filters: string[];
  count: number;
  exact: boolean;
  /** How far back decoding may begin. */
  reachMs: number;
}

const keyframeBefore = (video: VideoTrack, atMs: number) =>
  Math.max(...video.keyframesMs.filter(ms => ms <= atMs));

/** Where to seek to, so that the seek does not land past `atMs`. */
function approachFrom(video: VideoTrack, atMs: number, reachMs: number): number {
  const keyMs = keyframeBefore(video, atMs);
  if (atMs - keyMs < OPEN_GROUP_MS) {
    return atMs;
  }
  // With B-frames, the keyframe after a pause is filed under the time before it.
  return video.hasPauses ? Math.max(keyMs + 1, atMs - reachMs, 0) : atMs - OPEN_GROUP_MS;
}

/**
 * Each thread decodes a frame ahead, which is wasted when the first is the one. HEVC's can share one
 * frame. H.264's would then leave damage unmended, unlike the job's own decoder.
 */
const oneFrameAtATime = ({ codec }: VideoTrack) =>
  codec === 'hevc' ? ['-thread_type', 'slice'] : ['-threads', '1'];

function frameArguments(frame: FrameAt, url: string, take: Take): string[] {
  const { filters, count, exact } = take;
  const { source, video, atMs } = frame;
  const onKeyframe = atMs - keyframeBefore(video, atMs) < OPEN_GROUP_MS;
  const fromMs = exact ? approachFrom(video, atMs, take.reachMs) : atMs;
  const seekMs = fromMs > video.startMs + 5 ? seekFor(source, video, fromMs) : 0;
  const chain = [...ownClock(source, video, atMs), ...filters];
  return [
    ...['-nostdin', '-y', ...ownRotation(video.picture), '-filter_threads', '1'],
    ...(onKeyframe || !exact ? oneFrameAtATime(video) : []),
    // Only the search for tracks finds a clock that does not start at zero.
    ...(source.clock.originMs === 0 ? trustingTheHeader(source) : []),
    ...readingArguments({ source, tracks: [video], seekMs, originMs: atMs }, url),
    ...['-map', `0:${video.index}`, '-vf', chain.join(','), '-frames:v', String(count)],
    ...['-fps_mode', 'passthrough', '-abort_on', 'empty_output'],
  ];
}

/** Gives the frame that is on screen at time zero, and then at each step. Past the end, the last one. */
const onScreen = (stepMs: number) => [
  'tpad=stop=-1:stop_mode=clone',
  `fps=${(1000 / stepMs).toFixed(3)}:start_time=0:round=up`,
];

const shrunk = ({ video: { picture }, tablePath }: FrameAt, side: number, scaler?: 'area') =>
  pictureFilters({ from: picture, ...fitSize(picture, side), scaler }, 'yuv420p', tablePath);

export function stillArguments(
  frame: FrameAt,
  url: string,
  wish: { shortSide: number; exact: boolean },
): string[] {
  // With no seeking, the first frame that is read would be the first of the video.
  const exact = wish.exact || frame.source.clock.seeking === 'none';
  const filters = [
    ...(exact ? onScreen(SHORTEST_STEP_MS) : []),
    ...shrunk(frame, wish.shortSide),
    'scale=out_range=pc:out_color_matrix=bt601',
  ];
  return [
    ...frameArguments(frame, url, { filters, count: 1, exact, reachMs: STILL_REACH_MS }),
    ...['-q:v', '3', '-f', 'mjpeg', `file:${frame.path}`],
  ];
}

/** Writes `count` frames, `stepMs` apart, each as three planes of 32 × 32 characters. */
export function glimpseArguments(
  frame: FrameAt,
  url: string,
  run: { count: number; stepMs: number },
): string[] {
  const level = `${GLIMPSE_LEVELS.first}.5+val/${GLIMPSE_LEVELS.step.toFixed(4)}`;
  const filters = [
    ...onScreen(run.stepMs),
    ...shrunk(frame, GLIMPSE_VIA_SIDE, 'area'),
    `scale=${GLIMPSE_SIDE}:${GLIMPSE_SIDE}:flags=area,format=yuv444p`,
    `lutyuv=y=${level}:u=${level}:v=${level}`,
  ];
  return [
    ...frameArguments(frame, url, { filters, count: run.count, exact: true, reachMs: Infinity }),
    '-f',
    'rawvideo',
    `file:${frame.path}`,
  ];
}
