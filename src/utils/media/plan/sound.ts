import { Failure } from '../failure';
import { FORMATS, type AudioCodec, type Container } from '../formats';
import type { AudioTrack, Facts } from '../source/facts';
import type { AudioPlan, AudioTarget } from './plan';
import type { SoundWish } from './wish';

/** An encoder overshoots a lower target than this. */
const MIN_BPS_PER_CHANNEL = 12_000;
const MAX_AAC_BITS_PER_SAMPLE = 6;
/** Below this, one channel sounds better than two. */
const STEREO_FROM_BPS = 40_000;

/** MP3 below 32 kHz has no 192 or 320 kbps, and LAME halves them without a word. */
const SAMPLE_RATES: Record<AudioCodec, number[]> = {
  aac: [8000, 11_025, 12_000, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000],
  opus: [48_000],
  mp3: [32_000, 44_100, 48_000],
};
const MP3_RATES = [64_000, 96_000, 128_000, 160_000, 192_000];

/**
 * The tracks that are heard: the one that was asked for, or else the default. QuickTime plays every
 * track of its language that is marked to play, such as a screen recording's microphone.
 */
export function chosenSounds({ sounds, container }: Facts, track: number | null): AudioTrack[] {
  if (track !== null) {
    return sounds.filter(sound => sound.number === track);
  }
  const first = sounds.find(sound => sound.isDefault) ?? sounds[0];
  const mixes = container !== 'other' && FORMATS[container].reader === 'mov';
  return sounds.filter(
    sound => sound === first || (mixes && sound.isDefault && sound.language === first?.language),
  );
}

function target(from: AudioTrack[], codec: AudioCodec, { rate }: SoundWish): AudioTarget {
  const most = (of: (track: AudioTrack) => number) => Math.max(...from.map(of));
  const maxBps = 'maxBps' in rate ? rate.maxBps : rate.exactBps;
  const channels = Math.min(
    maxBps < STEREO_FROM_BPS ? 1 : 2,
    most(track => (track.layout === 'ambisonic' ? 1 : track.channels)),
  );
  const sampleRate = SAMPLE_RATES[codec].find(each => each >= most(t => t.sampleRate)) ?? 48_000;
  const shape = { codec, channels, sampleRate };
  if ('exactBps' in rate) {
    return { ...shape, bitrateBps: rate.exactBps };
  }
  const sourceBps = most(track => track.bitrateBps);
  if (codec === 'mp3') {
    // MP3 needs half as much again as newer codecs do.
    return { ...shape, bitrateBps: MP3_RATES.find(bps => bps >= sourceBps * 1.5) ?? 192_000 };
  }
  const ceiling = Math.min(
    maxBps,
    MAX_AAC_BITS_PER_SAMPLE * Math.min(40_000, sampleRate) * channels,
  );
  const floor =
    MIN_BPS_PER_CHANNEL *
    Math.min(
      2,
      most(track => track.channels),
    );
  return { ...shape, bitrateBps: Math.round(Math.min(ceiling, Math.max(floor, sourceBps))) };
}

/** Null for a video with no sound. Throws what is refused. */
export function planSound(facts: Facts, container: Container, wish: SoundWish): AudioPlan | null {
  if (facts.soundUnreadable) {
    throw new Failure('SOUND_UNREADABLE');
  }
  const [first, ...others] = chosenSounds(facts, wish.track);
  if (!first) {
    if (facts.sounds.length > 0) {
      throw new Failure('NO_SUCH_TRACK');
    }
    return null;
  }
  const to = target([first, ...others], FORMATS[container].writes.audio, wish);
  const asItIs = to.sampleRate === first.sampleRate && first.channels <= 2;
  const mayCopy =
    others.length === 0 &&
    first.plain &&
    first.codec === to.codec &&
    first.bitrateBps <= wish.copyUpToBps &&
    (asItIs || wish.copyUpToBps === Infinity);
  return { from: [first, ...others], to, mayCopy };
}
