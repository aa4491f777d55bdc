import { MAX_FRAME_RATE } from '../media/tools/compress';
import { estimatedBytes } from '../media/plan/estimate';
import type { Plan } from '../media/plan/plan';

/** What a plan does to the picture that the user did not ask for. */
export const pictureNotices = ({ video }: Plan): string[] =>
  [
    video.from.hdr && 'This HDR video becomes standard colour, which every screen can show.',
    video.dropsFrames && `The frame rate becomes ${MAX_FRAME_RATE} frames a second.`,
  ].filter(notice => typeof notice === 'string');

export const sizeNotices = (plan: Plan): string[] =>
  estimatedBytes(plan) > plan.sourceBytes * 0.9
    ? ['There is little to save with these settings.']
    : [];
