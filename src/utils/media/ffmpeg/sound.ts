import type { AudioCodec } from '../formats';
import type { AudioPlan } from '../plan/plan';
import type { AudioTrack } from '../source/facts';
import { ownClock, seconds } from './input';
import { keepBetween } from './picture';
import type { Run } from './run';

/** Less than a frame of AAC. */
const ON_TIME_MS = 20;
/** Other decoders, such as Windows Media's, swallow their first packets. */
const STARTS_AS_STATED = /^(aac|mp3|opus|e?ac3|flac|alac|pcm_.*)$/;
/** A lossy encoder's peaks pass its input's by a little. */
const HEADROOM = 0.89;

const ENCODERS: Record<AudioCodec, string[]> = {
  aac: ['aac', '-aac_coder', 'fast'],
  // Left alone, it exceeds its bitrate by half on some sounds.
  opus: ['libopus', '-vbr', 'constrained'],
  mp3: ['libmp3lame'],
};

/**
 * Turns a late start into a gap, by moving the first millisecond, silenced, to time zero.
 * aresample's `first_pts` would pad from zero again each time the sound's format changes.
 */
function startAtZero(byMs: number): string[] {
  const isFirst = (count: string, time: string) =>
    `eq(${count},0)*lt(${time},${seconds(byMs + 250)})`;
  return [
    'asetnsamples=n=64:pad=0',
    `volume=0:enable='${isFirst('n', 't')}'`,
    `asetpts='if(${isFirst('N', 'T')},0,PTS)'`,
  ];
}

/** One track, from time zero with no gap, in the output's channels and rate. */
function trackFilters({ plan, stretch, sound }: Run, track: AudioTrack, { to }: AudioPlan): string {
  const byMs = sound.byMs - stretch.originMs;
  const mono = to.channels === 1;
  // Ambisonics have all of the sound in their first channel. Unnamed channels cannot be mixed.
  const firstChannels =
    mono || track.layout === 'ambisonic' ? 'pan=mono|c0=c0' : 'pan=stereo|c0=c0|c1=c1';
  return [
    ...(plan.span ? [...ownClock(plan.source, null, stretch.originMs), 'atrim=start=0'] : []),
    ...(track.layout === 'speakers' ? [] : [firstChannels]),
    ...(plan.span || byMs > ON_TIME_MS || !STARTS_AS_STATED.test(track.codec)
      ? startAtZero(byMs)
      : []),
    // Fills gaps with silence, since many players count samples. Unscaled, a mix of speakers clips.
    `aresample=${to.sampleRate}:async=1:min_hard_comp=0.04:ochl=${mono ? 'mono' : 'stereo'}` +
      (track.channels > to.channels ? `:rematrix_maxval=${track.channels > 2 ? HEADROOM : 1}` : ''),
  ].join(',');
}

export function soundArguments(run: Run, audio: AudioPlan): string[] {
  const { plan, route, stretch, sound } = run;
  const { from, to } = audio;
  const lengthMs = sound.endMs - stretch.originMs;
  if (route.copiesSound) {
    return [
      ...['-map', `0:${from[0].index}`, '-c:a', 'copy'],
      ...(plan.span ? ['-bsf:a', keepBetween(0, lengthMs - ON_TIME_MS / 2)] : []),
    ];
  }
  const tracks = from.map(
    (track, i) => `[0:${track.index}]${trackFilters(run, track, audio)}[s${i}]`,
  );
  const together = [
    from.length > 1
      ? `amix=inputs=${from.length}:normalize=0,alimiter=limit=${HEADROOM}:level=0:latency=1`
      : 'anull',
    // An MP3 lasts as long as its video, and a span may end in a gap.
    ...(plan.span || !plan.video ? ['apad', `atrim=end=${seconds(lengthMs)}`] : []),
  ];
  const graph = [
    ...tracks,
    `${from.map((_, i) => `[s${i}]`).join('')}${together.join(',')}[sound]`,
  ];
  return [
    ...['-filter_complex', graph.join(';'), '-map', '[sound]'],
    ...['-c:a', ...ENCODERS[to.codec], '-b:a', String(to.bitrateBps)],
  ];
}
