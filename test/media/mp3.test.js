import { readFileSync } from 'node:fs';
import { MP3_BITRATES_KBPS } from '../../src/utils/media/tools/audio';
import { clip, H264, picture, tone } from '../support/clips';
import { compress } from '../support/compress';
import { edited, zeroed } from '../support/editFile';
import {
  BEEPS,
  beepTimes,
  inStep,
  markedClip,
  mp3,
  packets,
  PLACE_AND_DATE,
  seconds,
} from '../support/tools';

const TINY = picture('64x36');
const offBy = ({ format }, length) => Math.abs(format.duration - length);

describe.each([
  [8000, 'mono'],
  [22_050, 'stereo'],
  [44_100, '5.1'],
  [96_000, '7.1'],
])('from %i Hz %s', (rate, layout) => {
  test.each(MP3_BITRATES_KBPS)('every frame has %i kbps', async bitrateKbps => {
    const sound = `-c:a pcm_s16le -ar ${rate} -ch_layout ${layout}`;
    const result = await mp3(clip('a.mov', TINY, tone(), '-t 2', H264, sound), { bitrateKbps });
    const frameBytes = (144_000 * bitrateKbps) / result.audio.sample_rate;
    const sizes = packets(result.path, 'a:0').map(({ size }) => Number(size));
    expect(sizes.length).toBeGreaterThan(50);
    expect(sizes.filter(size => Math.abs(size - frameBytes) >= 1)).toEqual([]);
    expect(result.streams).toMatchObject([{ channels: layout === 'mono' ? 1 : 2 }]);
    expect(offBy(result, 2)).toBeLessThan(0.2);
  });
});

test('it is as long as a video whose sound ends early', async () => {
  const result = await mp3(clip('a.mp4', '-t 4', TINY, '-t 1', BEEPS, H264));
  expect(offBy(result, 4)).toBeLessThan(0.2);
  expect(beepTimes(result.path)).toEqual(inStep([0.5]));
});

test('a gap in the sound is filled', async () => {
  const gap = '-t 5 -af aselect=not(between(t\\,1\\,3)) -c:a aac';
  const result = await mp3(markedClip('a.mkv', H264, gap));
  expect(offBy(result, 5)).toBeLessThan(0.2);
  expect(beepTimes(result.path)).toEqual(inStep([0.5, 3.5, 4.5]));
});

test('so is the time before the sound of a TS starts', async () => {
  const late = '-t 5 -af aselect=gte(t\\,2) -c:a aac -output_ts_offset 600';
  const result = await mp3(markedClip('a.ts', H264, late));
  expect(offBy(result, 5)).toBeLessThan(0.2);
  expect(beepTimes(result.path)).toEqual(inStep([2.5, 3.5, 4.5]));
});

test('it keeps the date, and has no location or title', async () => {
  const { path, format } = await mp3(markedClip('a.mov', '-t 1', H264, PLACE_AND_DATE));
  expect(format.tags.date).toContain('2021-03-04');
  expect(readFileSync(path, 'latin1')).not.toMatch(/Secret|48\.857|location/i);
});

test('the picture is never decoded, so ruined frames are no hindrance', async () => {
  const source = markedClip('a.mp4', '-t 3', H264);
  const ruined = edited(source, bytes => {
    packets(source)
      .slice(1)
      .forEach(({ pos, size }) => bytes.fill(0xaa, +pos + 6, +pos + +size));
    return bytes;
  });
  const { path, attempts } = await mp3(ruined);
  expect([attempts, beepTimes(path)]).toEqual([1, inStep([0.5, 1.5, 2.5])]);
});

test('nor is a picture in a codec that FFmpeg does not know', async () => {
  const unknown = edited(markedClip('a.mov', '-t 2', H264), bytes => {
    bytes.write('zzzz', bytes.lastIndexOf('avc1'));
    return bytes;
  });
  expect(beepTimes((await mp3(unknown)).path)).toEqual(inStep([0.5, 1.5]));
  await expect(compress(unknown)).rejects.toMatchObject({ code: 'UNREADABLE' });
});

test.each(['a.m4a', 'a.wav', 'a.mp3', 'a.ogg', 'a.flac'])(
  '%s, with only sound, is taken',
  async name => {
    const result = await mp3(clip(name, BEEPS, '-t 2'));
    expect(result.made.picture).toBeNull();
    expect(offBy(result, 2)).toBeLessThan(0.2);
    expect(beepTimes(result.path)).toEqual(inStep([0.5, 1.5]));
  },
);

test.each([
  ['a.mp4', 0.4, 0.6],
  ['a.mp4', 0.7, 1],
  ['a.mkv', 0.4, 0.6],
  ['a.mkv', 0.7, 1],
])('%s, still zeroed from %d to %d of its bytes, is never called done', async (name, from, to) => {
  const whole = clip(name, TINY, tone(), '-t 8', H264, '-c:a aac -movflags +faststart');
  await expect(mp3(zeroed(whole, from, to))).rejects.toMatchObject({ code: 'INCOMPLETE' });
});

test('a video with no sound is refused', async () => {
  await expect(mp3(clip('a.mp4', TINY, '-t 1', H264))).rejects.toMatchObject({ code: 'NO_SOUND' });
});

test.each([
  ['a.mp4', ''],
  ['a.mkv', '-c:a libopus'],
  ['a.ts', '-output_ts_offset 600'],
])('a span of %s has just that sound', async (name, options) => {
  const result = await mp3(markedClip(name, H264, options), { span: seconds(4.2, 6.3) });
  expect(offBy(result, 2.1)).toBeLessThan(0.1);
  expect(beepTimes(result.path)).toEqual(inStep([0.3, 1.3]));
});
