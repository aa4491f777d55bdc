import { MAX_FRAME_RATE } from './compress';
import { estimatedBytes } from './estimate';
import type { Plan } from './plan';

/** What a plan does that the user did not ask for, or would not expect. */
export function planNotices(plan: Plan): string[] {
  return [
    plan.video.from.hdr && 'This HDR video becomes standard colour, which every screen can show.',
    plan.video.dropsFrames && `The frame rate becomes ${MAX_FRAME_RATE} frames a second.`,
    estimatedBytes(plan) > plan.sourceBytes * 0.9 && 'There is little to save with these settings.',
  ].filter(notice => typeof notice === 'string');
}
