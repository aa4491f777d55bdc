import { Failure, WontFit, type FailureCode } from '../failure';
import { FORMATS } from '../formats';
import { endMs, isTurned, type Facts, type VideoTrack } from '../source/facts';
import { fitSize } from './bits';
import { estimatedBytes, videoBpsForEstimate } from './estimate';
import { bestWithin, FIT_AIM, soundBpsWithin } from './fit';
import { pictureMs, soundMs, type Plan, type VideoPlan } from './plan';
import { planSound } from './sound';
import { checkedSpan, keyframeAt, lengthMs, MIN_SPAN_MS } from './span';
import type { PictureWish, Wish } from './wish';

export const whyNoPicture = (facts: Facts): FailureCode =>
  facts.pictureUnreadable ? 'UNREADABLE' : 'NO_PICTURE';

/** The picture of a video that a tool needs one from. */
export function pictureOf(facts: Facts): VideoTrack {
  if (!facts.video) {
    throw new Failure(whyNoPicture(facts));
  }
  return facts.video;
}

/** Whether a copy of the picture would show what the source shows, and nothing else. */
export function copiesFaithfully(
  video: VideoTrack,
  plan: Pick<Plan, 'container' | 'span' | 'source'>,
) {
  const { container, span, source } = plan;
  const format = FORMATS[container];
  const staysPut = source.container === container;
  return (
    format.copies.includes(video.codec) &&
    (staysPut || format.keepsRotation || !isTurned(video.picture)) &&
    (staysPut || !format.steadyRate) &&
    (span
      ? video.timed &&
        source.clock.seeking !== 'none' &&
        keyframeAt(video, span.startMs) !== undefined
      : (staysPut || video.timed) && video.leadInMs === 0 && (staysPut || !video.hidesFrames))
  );
}

function planPicture(from: VideoTrack, wish: PictureWish, plan: Plan): VideoPlan {
  const codec = FORMATS[plan.container].writes.video;
  if (!codec) {
    throw new Failure('ENCODER_UNAVAILABLE');
  }
  const frameRate = from.frameRate > wish.maxFrameRate + 1 ? wish.maxFrameRate : from.frameRate;
  return {
    from,
    to: {
      codec,
      ...fitSize(from.picture, wish.shortSide),
      frameRate,
      bitrateBps: Math.ceil(wish.bitrateBps),
    },
    mayCopy: wish.copy && copiesFaithfully(from, plan),
    raisedFor: wish.raised ? 'picture' : null,
  };
}

function raisedTo(plan: Plan, leastBytes: number): Plan {
  const { video } = plan;
  const bitrateBps = Math.ceil(videoBpsForEstimate(plan, leastBytes));
  return video && !video.mayCopy && bitrateBps > video.to.bitrateBps
    ? { ...plan, video: { ...video, to: { ...video.to, bitrateBps }, raisedFor: 'tenth' } }
    : plan;
}

function asWished(facts: Facts, wish: Wish): Plan {
  const { container, sizeBytes, durationMs, capturedAt, unfinished, clock } = facts;
  // Without seeking, only decoded sound can be cut.
  const sound =
    wish.sound && wish.span && clock.seeking === 'none'
      ? { ...wish.sound, copyUpToBps: -1 }
      : wish.sound;
  const plan: Plan = {
    container: wish.container,
    source: { container, sizeBytes, durationMs, capturedAt, unfinished, clock },
    span: wish.span && checkedSpan(wish.span, facts),
    video: null,
    audio: sound && planSound(facts, wish.container, sound),
    limitBytes: null,
  };
  if (!wish.picture) {
    if (!plan.audio) {
      throw new Failure('NO_SOUND');
    }
    return plan;
  }
  const from = pictureOf(facts);
  // Where the sound outlasts the picture, the last frame stays on screen.
  const held = plan.span && endMs(from) < plan.span.startMs + MIN_SPAN_MS;
  const video = planPicture(
    held ? { ...from, durationMs: durationMs - from.startMs, hasPauses: true } : from,
    held ? { ...wish.picture, copy: false } : wish.picture,
    plan,
  );
  const withPicture = { ...plan, video };
  // A span may lie past the end of the sound.
  return soundMs(withPicture) > 0 && pictureMs(withPicture) > 0
    ? withPicture
    : { ...withPicture, audio: null };
}

function fitted(facts: Facts, wish: Wish, limitBytes: number): Plan | null {
  const copy = asWished(facts, wish);
  const size = copy.audio && !copy.audio.mayCopy ? estimatedBytes(copy) : facts.sizeBytes;
  if (copy.video?.mayCopy && Math.min(size, estimatedBytes(copy)) <= limitBytes) {
    return { ...copy, limitBytes };
  }
  const maxBps = soundBpsWithin(limitBytes, copy.span ? lengthMs(copy.span) : facts.durationMs);
  const sound = wish.sound && { ...wish.sound, rate: { maxBps }, copyUpToBps: maxBps };
  const plan = { ...asWished(facts, { ...wish, sound }), limitBytes };
  return plan.video && bestWithin(plan, plan.video, limitBytes * FIT_AIM);
}

/** The edge between values that pass and values that fail, from the passing side. */
function edge(passing: number, failing: number, passes: (value: number) => boolean): number {
  let [good, bad] = [passing, failing];
  while (Math.abs(good - bad) > 1) {
    const middle = Math.round((good + bad) / 2);
    [good, bad] = passes(middle) ? [middle, bad] : [good, middle];
  }
  return good;
}

function wontFit(facts: Facts, wish: Wish, limitBytes: number): WontFit {
  const { startMs, endMs: lastMs } = wish.span ?? { startMs: 0, endMs: facts.durationMs };
  const spanFits = (ms: number) =>
    fitted(facts, { ...wish, span: { startMs, endMs: startMs + ms } }, limitBytes) !== null;
  const allMs = Math.min(lastMs, facts.durationMs) - startMs;
  return new WontFit(
    limitBytes,
    edge(2 ** 40, limitBytes, bytes => fitted(facts, wish, bytes) !== null),
    allMs > MIN_SPAN_MS && spanFits(MIN_SPAN_MS) ? edge(MIN_SPAN_MS, allMs, spanFits) : null,
  );
}

/** The one planner: it makes any tool's wish fit the source and the format. Throws what is refused. */
export function makePlan(facts: Facts, wish: Wish): Plan {
  if (wish.limitBytes === undefined) {
    return raisedTo(asWished(facts, wish), wish.leastBytes ?? 0);
  }
  const plan = fitted(facts, wish, wish.limitBytes);
  if (!plan) {
    throw wontFit(facts, wish, wish.limitBytes);
  }
  return plan;
}
