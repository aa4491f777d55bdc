import * as v from 'valibot';
import { Failure, type FailureCode } from '../failure';
import { Ms, type Facts, type VideoTrack } from '../source/facts';

export const SpanSchema = v.strictObject({ startMs: Ms, endMs: Ms });
export type Span = v.InferOutput<typeof SpanSchema>;

export const MIN_SPAN_MS = 500;
/** Lengths are shown to a tenth of a second, so an end this far past the video's means its end. */
export const END_SLACK_MS = 100;
/** Containers round a frame's time to a millisecond or so. */
export const SAME_FRAME_MS = 2;

export const lengthMs = (span: Span): number => span.endMs - span.startMs;

/**
 * A broadcast file's sound begins a moment before its picture, by the encoder's delay. People count
 * from the first frame, so their times are this much later on the file's timeline.
 */
export const countedFromMs = ({ clock, video }: Facts): number =>
  clock.broadcast && video && video.startMs < 200 ? video.startMs : 0;

export function spanFault(span: Span, durationMs: number): FailureCode | null {
  const { startMs, endMs } = span;
  if (!(
    startMs >= 0 &&
    startMs < Math.min(endMs, durationMs) &&
    endMs < durationMs + END_SLACK_MS
  )) {
    return 'SPAN_OUTSIDE';
  }
  // Sums of tenths are not exact.
  return Math.min(endMs, durationMs) - startMs < MIN_SPAN_MS - 0.001 ? 'SPAN_TOO_SHORT' : null;
}

/** The span on the file's timeline. Throws what is refused. */
export function checkedSpan(span: Span, facts: Facts): Span {
  const { durationMs } = facts;
  const fault = spanFault(span, durationMs);
  if (fault) {
    throw new Failure(fault);
  }
  const shiftMs = countedFromMs(facts);
  return { startMs: span.startMs + shiftMs, endMs: Math.min(span.endMs + shiftMs, durationMs) };
}

/**
 * Whether a cut at `atMs` starts on the frame at `frameAtMs`: the one on screen at that time, or one
 * that comes within half a frame. Before the picture begins, its first frame counts as on screen.
 */
export function startsOn(video: VideoTrack, atMs: number, frameAtMs: number): boolean {
  const frameMs = 1000 / video.frameRate;
  const shownMs = atMs < video.startMs && video.startMs - atMs < 3 * frameMs ? video.startMs : atMs;
  return shownMs > frameAtMs - frameMs / 2 && shownMs < frameAtMs + frameMs - SAME_FRAME_MS;
}

/** The known keyframe that a cut at `atMs` starts on. */
export const keyframeAt = (video: VideoTrack, atMs: number): number | undefined =>
  video.keyframesMs.find(keyMs => startsOn(video, atMs, keyMs));
