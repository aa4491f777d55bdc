import { planDurationMs, type Plan, type VideoPlan } from './plan';
import { AAC_FRAME_SAMPLES } from '../source/facts';

const CONTAINER_FACTOR = 1.02;
const STORAGE_FACTOR = 1.5;
const OVERSHOOT_FACTOR = 1.1;
/** Below this length an encoder has no time to settle on its bitrate. */
const SETTLED_MS = 5000;

/** What MP4 spends on its header, and on indexing one frame of picture or sound. */
const HEADER_BYTES = 2500;
const INDEX_BYTES_PER_FRAME = 14;

const bytes = (bitrateBps: number, ms: number) => (bitrateBps * ms) / 8000;
const bitrate = (size: number, ms: number) => (size * 8000) / ms;

const audioBytes = ({ audio }: Plan) => (audio ? bytes(audio.bitrateBps, audio.endMs) : 0);

const frameCount = (video: VideoPlan) => (video.frameRate * video.endMs) / 1000;

function containerBytes({ video, audio }: Plan): number {
  const audioFrames = audio ? (audio.sampleRate / AAC_FRAME_SAMPLES) * (audio.endMs / 1000) : 0;
  return HEADER_BYTES + INDEX_BYTES_PER_FRAME * (frameCount(video) + audioFrames);
}

/** What H.264 needs for frames in which nothing happens. */
const blankVideoBytes = (video: VideoPlan) =>
  frameCount(video) * (16 + (video.width * video.height) / 40_000);

export const estimatedBytes = (plan: Plan): number =>
  Math.ceil((bytes(plan.video.bitrateBps, plan.video.endMs) + audioBytes(plan)) * CONTAINER_FACTOR);

export const storageNeeded = (plan: Plan): number => estimatedBytes(plan) * STORAGE_FACTOR;

/** The video bitrate at which the estimate comes to `size`. */
export const videoBitrateForEstimate = (plan: Plan, size: number): number =>
  bitrate(size / CONTAINER_FACTOR - audioBytes(plan), plan.video.endMs);

/** No file of this length and frame size is smaller, whatever it shows. */
export const smallestPossibleBytes = (plan: Plan): number =>
  containerBytes(plan) + blankVideoBytes(plan.video) + audioBytes(plan);

/** The share of a file of `size` bytes that is picture, as a bitrate. */
export const videoBitrateWithin = (plan: Plan, size: number): number =>
  bitrate(Math.max(0, size - containerBytes(plan) - audioBytes(plan)), plan.video.endMs);

/** At low bitrates the index outgrows the estimate's 2 %, and the picture makes room for it. */
export const encoderBitrate = (plan: Plan): number =>
  Math.min(plan.video.bitrateBps, videoBitrateWithin(plan, estimatedBytes(plan)));

/** The largest output that still counts as what the user was promised. */
export function largestAcceptedBytes(plan: Plan): number {
  const promised = estimatedBytes(plan) * OVERSHOOT_FACTOR;
  const settling = planDurationMs(plan) < SETTLED_MS ? bytes(plan.video.bitrateBps, 1000) : 0;
  const limit = Math.min(promised + settling, Math.max(promised, plan.sourceBytes));
  return Math.max(limit, smallestPossibleBytes(plan) * OVERSHOOT_FACTOR);
}
