import { FORMATS, type AudioCodec } from '../formats';
import { outputRate, sourceBps, wreckedBelowBps } from './bits';
import { pictureMs, planDurationMs, soundMs, type Plan } from './plan';

const CONTAINER_SHARE = 0.02;
const STORAGE_FACTOR = 1.5;
const OVERSHOOT_FACTOR = 1.1;
/** Below this length an encoder has no time to settle on its bitrate. */
const SETTLED_MS = 4900;

const SAMPLES_PER_FRAME: Record<AudioCodec, number> = { aac: 1024, opus: 960, mp3: 1152 };

const bytes = (bitrateBps: number, ms: number) => (bitrateBps * ms) / 8000;

export function videoBps({ video }: Plan): number {
  return !video ? 0 : video.mayCopy ? sourceBps(video.from) : video.to.bitrateBps;
}

function audioBytes(plan: Plan): number {
  const { audio } = plan;
  return audio ? bytes((audio.mayCopy ? audio.from[0] : audio.to).bitrateBps, soundMs(plan)) : 0;
}

/** The frames of picture and sound together. */
export function frameCount(plan: Plan): number {
  const { video, audio } = plan;
  const pictures = video ? outputRate(video.from, video.to) * pictureMs(plan) : 0;
  const sounds = audio
    ? (audio.to.sampleRate / SAMPLES_PER_FRAME[audio.to.codec]) * soundMs(plan)
    : 0;
  return (pictures + sounds) / 1000;
}

function containerBytes(plan: Plan): number {
  const { headerBytes, frameBytes } = FORMATS[plan.container].overhead;
  return headerBytes + frameBytes * frameCount(plan);
}

/** Picture and sound plus 2 %, or plus the container's own bytes where a low bitrate makes those more. */
export function estimatedBytes(plan: Plan): number {
  const tracks = bytes(videoBps(plan), pictureMs(plan)) + audioBytes(plan);
  const estimate = Math.ceil(
    tracks + (plan.video ? Math.max(tracks * CONTAINER_SHARE, containerBytes(plan)) : 0),
  );
  // A copy is planned under a limit only when the source itself is within it.
  return Math.min(estimate, plan.limitBytes ?? Infinity);
}

export const storageNeeded = (plan: Plan): number => estimatedBytes(plan) * STORAGE_FACTOR;

const asVideoBps = (plan: Plan, size: number) => (size * 8000) / Math.max(1, pictureMs(plan));

/** The share of a file of `size` bytes that is picture, as a bitrate. It may be negative. */
export const videoBpsWithin = (plan: Plan, size: number): number =>
  asVideoBps(plan, size - containerBytes(plan) - audioBytes(plan));

/** The video bitrate at which the estimate comes to `size`. */
export const videoBpsForEstimate = (plan: Plan, size: number): number =>
  Math.min(
    videoBpsWithin(plan, size),
    asVideoBps(plan, size / (1 + CONTAINER_SHARE) - audioBytes(plan)),
  );

/** The largest output that still counts as what the user was promised. */
export function largestAcceptedBytes(plan: Plan): number {
  const promised = estimatedBytes(plan) * OVERSHOOT_FACTOR;
  const settling = planDurationMs(plan) < SETTLED_MS ? bytes(videoBps(plan), 1000) : 0;
  // What was promised to be smaller than its source has to be.
  const source =
    estimatedBytes(plan) < plan.source.sizeBytes * 0.95 ? plan.source.sizeBytes : Infinity;
  return plan.limitBytes ?? Math.min(promised + settling, source);
}

/** Whether the bits are so few that the picture will visibly suffer. */
export function willSuffer(plan: Plan): boolean {
  const { video } = plan;
  return (
    video !== null &&
    !video.mayCopy &&
    video.to.bitrateBps < sourceBps(video.from) &&
    video.to.bitrateBps < 0.8 * wreckedBelowBps(video.from, video.to, pictureMs(plan))
  );
}
