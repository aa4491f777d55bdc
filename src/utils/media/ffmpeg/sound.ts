import type { AudioPlan } from '../plan/plan';

/** Less than a frame of AAC. */
const ON_TIME_MS = 20;

/**
 * Turns a late start into a gap, by moving the first millisecond, silenced, to time zero.
 * aresample's `first_pts` would pad from zero again each time the sound's format changes.
 */
function startAtZero({ startMs }: AudioPlan): string[] {
  const isFirst = (count: string, time: string) =>
    `eq(${count},0)*lt(${time},${(startMs / 1000 + 0.25).toFixed(3)})`;
  return [
    'asetnsamples=n=64:pad=0',
    `volume=0:enable='${isFirst('n', 't')}'`,
    `asetpts='if(${isFirst('N', 'T')},0,PTS)'`,
  ];
}

export function soundArguments(audio: AudioPlan): string[] {
  const map = ['-map', `0:${audio.index}`];
  if (audio.copy) {
    return [...map, '-c:a', 'copy'];
  }
  const filters = [
    ...(audio.mixDown ? [] : [audio.channels === 1 ? 'pan=mono|c0=c0' : 'pan=stereo|c0=c0|c1=c1']),
    ...(audio.startMs > ON_TIME_MS ? startAtZero(audio) : []),
    // Fills gaps with silence, since many players count samples.
    'aresample=async=1:min_hard_comp=0.04',
  ];
  return [
    ...map,
    ...['-af', filters.join(',')],
    ...['-ac', String(audio.channels), '-ar', String(audio.sampleRate)],
    ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', String(audio.bitrateBps)],
  ];
}
