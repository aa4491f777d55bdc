/** Where an output gets keyframes. */
import { isSqueezed, isStill, outputRate, STILL_GROUP_SECONDS } from '../plan/bits';
import type { VideoPlan } from '../plan/plan';
import { SAME_FRAME_MS } from '../plan/span';
import type { Encoding } from './encoders';
import { seconds } from './input';
import { encodingOf } from './routes';
import type { Run } from './run';

/** In a shorter video the judge's frames are quick to reach, and an extra keyframe is dear. */
const KEYED_FROM_MS = { usually: 8000, squeezed: 60_000 };

/** A keyframe every so many seconds. A still picture's are rare, since each one smears its text anew. */
export function groups({ from, to }: Encoding, secondsApart: number): string[] {
  const apart = isStill(from) ? STILL_GROUP_SECONDS : secondsApart;
  return ['-g', String(Math.max(30, Math.ceil(outputRate(from, to) * apart)))];
}

const keepsTheSources = ({ plan, route: { encoder } }: Run, video: VideoPlan) =>
  !encoder || !!encoder.keepsKeyframes?.(encodingOf(plan, video));

/** The source's times at which the output is sure to have one. */
export function keyedAtMs(run: Run, video: VideoPlan): readonly number[] {
  if (keepsTheSources(run, video)) {
    return run.keyframesMs;
  }
  const lengthMs = run.stretch.endMs - run.stretch.originMs;
  const fromMs = isSqueezed(video) ? KEYED_FROM_MS.squeezed : KEYED_FROM_MS.usually;
  return !isStill(video.from) && lengthMs >= fromMs ? run.momentsMs : [];
}

export function keyframeArguments(run: Run, video: VideoPlan): string[] {
  if (keepsTheSources(run, video)) {
    return ['-force_key_frames', 'source'];
  }
  const [, ...later] = keyedAtMs(run, video);
  const times = later.map(ms => seconds(ms - run.stretch.originMs - SAME_FRAME_MS));
  return times.length > 0 ? ['-force_key_frames', times.join(',')] : [];
}
