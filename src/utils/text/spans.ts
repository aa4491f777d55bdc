import { MIN_SPAN_MS } from '../media/plan/span';
import { formatTime } from './time';

/** `10.0 s`, or `01:15.5` from a minute up. A span that is too short never reads as long enough. */
export function formatSpanLength(ms: number): string {
  const tenths = Math.min(Math.round(ms / 100), ms < MIN_SPAN_MS - 0.001 ? 4 : Infinity);
  return tenths < 600 ? `${(tenths / 10).toFixed(1)} s` : formatTime(ms);
}
