import { planDurationMs, type Plan } from '../media/plan/plan';
import { lengthMs } from '../media/plan/span';
import { estimatedBytes } from '../media/plan/estimate';
import type { Tool } from '../media/tools/catalogue';
import { describeChange } from './savings';
import { formatSpanLength } from './spans';
import { formatName } from './tools';
import { formatLength, formatResolution } from './units';

export const INSTANT = 'Instant, no quality lost.';

const kbps = (bitrateBps: number) => `${Math.round(bitrateBps / 1000)}\u00a0kbps`;

/** What will come out, in a few words: under a size limit, all that the planner chose. */
export function describePlan(tool: Tool, plan: Plan): string {
  const { video, audio, span, container, source, limitBytes } = plan;
  const length = span ? formatSpanLength(lengthMs(span)) : formatLength(planDurationMs(plan));
  const sound = audio && kbps((audio.mayCopy ? audio.from[0] : audio.to).bitrateBps);
  if (!video) {
    return [formatName(container), sound, length].join(' · ');
  }
  const shape = video.mayCopy ? { ...video.from.picture, ...video.from } : video.to;
  const resolution = formatResolution(shape);
  if (tool !== 'compress') {
    return [formatName(container), resolution, length].join(' · ');
  }
  return limitBytes === null
    ? `${resolution} · ${describeChange(source.sizeBytes, estimatedBytes(plan))}`
    : `${resolution} · ${Math.round(shape.frameRate)} fps · ${sound ? `sound ${sound}` : 'no sound'}`;
}
