import { MIN_SPAN_MS } from '../media/plan/span';
import { formatTime } from './time';

/** `10.0 s`, or `01:15.5` from a minute up. A span that is too short never reads as long enough. */
export function formatSpanLength(ms: number): string {
  const tenths = Math.min(Math.round(ms / 100), ms < MIN_SPAN_MS - 0.001 ? 4 : Infinity);
  return tenths < 600 ? `${(tenths / 10).toFixed(1)} s` : formatTime(ms);
}

/** The offer of a start on a keyframe. One that would read as the present start is told by its distance. */
export function describeInstantStart(presentMs: number, keyframeMs: number): string {
  const seconds = Math.max(0.01, Math.abs(keyframeMs - presentMs) / 1000).toFixed(2);
  return formatTime(keyframeMs) === formatTime(presentMs)
    ? `Instant ${seconds} s ${keyframeMs > presentMs ? 'later' : 'earlier'}`
    : `Instant from ${formatTime(keyframeMs)}`;
}
