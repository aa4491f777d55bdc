// Measures an output with plain FFmpeg, and none of the app's code.

import { ffmpeg, pixels, probe } from './clips';

export const SAMPLE_RATE = 8000;

/** Counted by sample, as many players do, with no regard for timestamps. */
export function samples(file) {
  const bytes = ffmpeg(['-i', file], `-ac 1 -ar ${SAMPLE_RATE} -f s16le -`);
  return Array.from({ length: bytes.length / 2 }, (_, i) => bytes.readInt16LE(i * 2));
}

/** The highest sample of any channel. Above 1, a player clips it. */
export function peak(file) {
  const wave = new Float32Array(new Uint8Array(ffmpeg(['-i', file], '-f f32le -')).buffer);
  return wave.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
}

export const beepSeconds = file => samples(file).findIndex(sample => sample > 8000) / SAMPLE_RATE;

export const flashSeconds = file =>
  pixels(file, 'fps=100:start_time=0,scale=1:1:flags=area,format=gray').findIndex(
    level => level > 200,
  ) / 100;

const numbersAfter = (label, text) =>
  [...text.toString().matchAll(new RegExp(`${label}(-?[\\d.]+)`, 'g'))].map(([, n]) => Number(n));

/** When each frame is shown, in seconds from the first. */
export function frameTimes(file) {
  const print = 'metadata=add:key=k:value=v,metadata=print:file=-';
  const text = ffmpeg(['-i', file], `-an -vf ${print} -fps_mode passthrough -f null -`);
  return numbersAfter('pts_time:', text).map((time, _, [first]) => time - first);
}

/** No frame is lost, repeated or moved. */
export function expectSameTimes(output, source) {
  const [made, wanted] = [frameTimes(output), frameTimes(source)];
  expect(wanted.length).toBeGreaterThan(1);
  expect(made.length).toBe(wanted.length);
  expect(made.filter((time, i) => Math.abs(time - wanted[i]) > 0.002)).toEqual([]);
}

/** The mean SSIM of luma in the worst tenth of the frames, at the output's size. */
export function worstLikeness(output, source) {
  const { width, height } = probe(output).video;
  const even = 'settb=1/30,setpts=N,setparams=colorspace=unknown:range=tv';
  const graph = `[0:v]${even}[a];[1:v]${even},scale=${width}:${height}:flags=lanczos[b];[a][b]ssim=stats_file=-`;
  const text = ffmpeg(['-i', output, '-i', source], `-lavfi ${graph} -an -f null -`);
  const scores = numbersAfter(' Y:', text).sort((a, b) => a - b);
  const worst = scores.slice(0, Math.ceil(scores.length / 10));
  return worst.reduce((sum, score) => sum + score) / worst.length;
}
