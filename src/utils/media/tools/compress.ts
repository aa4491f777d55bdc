import { smallestPossibleBytes, videoBitrateForEstimate } from '../plan/estimate';
import { Failure } from '../failure';
import type { AudioPlan, Plan, VideoPlan } from '../plan/plan';
import { PRESET_RULES, type CompressSettings } from './presets';
import { MAX_SAVING_PCT } from '../../text/savings';
import {
  endMs,
  shortSide,
  type AudioTrack,
  type SourceMedia,
  type VideoTrack,
} from '../source/facts';

export const MAX_FRAME_RATE = 60;

const MAX_AUDIO_BPS = 128_000;
/** A track made at 128 kbps measures a little more. */
const MAX_COPIED_AUDIO_BPS = MAX_AUDIO_BPS * 1.03;
/** AAC overshoots a lower target than this. */
const MIN_AUDIO_BPS_PER_CHANNEL = 12_000;
const MAX_AAC_BITS_PER_SAMPLE = 6;
const MAX_SAMPLE_RATE = 48_000;
const LOWER_AAC_RATES = [8000, 11_025, 12_000, 16_000, 22_050, 24_000, 32_000, 44_100];

/** Keeps the shape and never enlarges. H.264 in 4:2:0 needs even sides. */
export function fitSize(size: { width: number; height: number }, maxShortSide: number) {
  const scale = Math.min(1, maxShortSide / shortSide(size));
  const even = (side: number) =>
    2 * Math.max(1, Math.min(Math.round((side * scale) / 2), Math.floor(side / 2)));
  return { width: even(size.width), height: even(size.height) };
}

function planAudio(track: AudioTrack): AudioPlan {
  const channels = track.layout === 'ambisonic' ? 1 : Math.min(2, track.channels);
  const sampleRate = LOWER_AAC_RATES.find(rate => rate >= track.sampleRate) ?? MAX_SAMPLE_RATE;
  const copy =
    track.plainAac &&
    track.bitrateBps <= MAX_COPIED_AUDIO_BPS &&
    channels === track.channels &&
    sampleRate === track.sampleRate;
  const floor = copy ? 0 : MIN_AUDIO_BPS_PER_CHANNEL * channels;
  const ceiling = Math.min(MAX_AUDIO_BPS, MAX_AAC_BITS_PER_SAMPLE * sampleRate * channels);
  return {
    index: track.index,
    copy,
    bitrateBps: Math.round(Math.max(floor, Math.min(ceiling, track.bitrateBps))),
    channels,
    mixDown: track.layout === 'speakers',
    sampleRate,
    startMs: track.startMs,
    endMs: endMs(track),
  };
}

function planVideo(track: VideoTrack, settings: CompressSettings): VideoPlan {
  const rule = PRESET_RULES[settings.preset];
  const { picture } = track;
  const size = fitSize(picture, rule.shortSide(settings));
  const pixelShare = (size.width * size.height) / (picture.width * picture.height);
  // The output fills in a late start, so the source's bits are spread over that time too.
  const sourceBps = (track.bitrateBps * track.durationMs) / endMs(track);
  return {
    index: track.index,
    from: picture,
    ...size,
    frameRate: Math.min(MAX_FRAME_RATE, track.frameRate),
    dropsFrames: track.frameRate > MAX_FRAME_RATE + 1,
    bitrateBps: rule.bitrate(sourceBps, settings, pixelShare),
    durationMs: track.durationMs,
    endMs: endMs(track),
    leadInMs: track.leadInMs,
  };
}

export function planCompress(source: SourceMedia, settings: CompressSettings): Plan {
  if (source.soundUnreadable && !settings.mute) {
    throw new Failure('SOUND_UNREADABLE');
  }
  const plan: Plan = {
    video: planVideo(source.video, settings),
    audio: source.audio && !settings.mute ? planAudio(source.audio) : null,
    capturedAt: source.capturedAt,
    sourceBytes: source.sizeBytes,
  };
  const leastBytes = Math.max(
    (source.sizeBytes * (100 - MAX_SAVING_PCT)) / 100,
    Math.min(source.sizeBytes, smallestPossibleBytes(plan)),
  );
  const bitrateBps = Math.max(1, plan.video.bitrateBps, videoBitrateForEstimate(plan, leastBytes));
  return { ...plan, video: { ...plan.video, bitrateBps: Math.ceil(bitrateBps) } };
}
