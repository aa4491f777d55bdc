import * as v from 'valibot';
import { FORMATS, VIDEO_CONTAINERS, type VideoContainer } from '../formats';
import { faithfulBps } from '../plan/bits';
import { pictureOf } from '../plan/planner';
import { lengthMs, type Span } from '../plan/span';
import type { Wish } from '../plan/wish';
import { endMs, isPlain, type Facts } from '../source/facts';
import { TrackChoice } from './settings';

export const ConvertSchema = v.object({
  container: v.picklist(VIDEO_CONTAINERS),
  mute: v.boolean(),
  track: TrackChoice,
});

export type ConvertSettings = v.InferOutput<typeof ConvertSchema>;

const MAX_AUDIO_BPS = 192_000;

/** The video as it is, at the source's size and frame times. */
export function unchanged(
  facts: Facts,
  parts: { container: VideoContainer; span: Span | null; track: number | null; copy: boolean },
): Wish {
  const { container, span, track, copy } = parts;
  const video = pictureOf(facts);
  const codec = FORMATS[container].writes.video ?? 'h264';
  const bitrateBps = faithfulBps(video, codec, span ? lengthMs(span) : endMs(video));
  return {
    container,
    span,
    picture: { shortSide: Infinity, maxFrameRate: Infinity, bitrateBps, copy },
    sound: { track, rate: { maxBps: MAX_AUDIO_BPS }, copyUpToBps: Infinity },
  };
}

export function convertWish(facts: Facts, { container, mute, track }: ConvertSettings): Wish {
  const { codec, picture, hidesFrames } = pictureOf(facts);
  const fits = codec === FORMATS[container].writes.video && isPlain(picture) && !hidesFrames;
  const copy = fits || (mute && facts.container === container);
  const wish = unchanged(facts, { container, span: null, track, copy });
  return mute ? { ...wish, sound: null } : wish;
}
