import { copyFileSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { resultOf, runCli } from '../support/cli';
import { clip, ffmpeg, H264, newFolder, picture, plainClip, probe, tone } from '../support/clips';
import { fileOf } from '../support/editFile';
import { frameNumbers, numberedClip, range } from '../support/forms';

let source;
beforeAll(() => (source = numberedClip('Clip.mp4', 6)));

const codecs = ({ output }) => probe(output).streams.map(stream => stream.codec_name);

test('convert says whether the picture was copied', async () => {
  const mkv = await resultOf(['convert', source, '--to', 'MKV']);
  expect(basename(mkv.output)).toMatch(/^Clip_convert_\d{8}_\d{6}\.mkv$/);
  expect([mkv.copied, codecs(mkv)]).toEqual([true, ['h264', 'aac']]);
  const webm = await resultOf(['convert', source, '--to', 'webm', '--mute']);
  expect([webm.copied, codecs(webm)]).toEqual([false, ['vp9']]);
});

test('convert and trim take the format from the end of --out', async () => {
  expect(codecs(await resultOf(['convert', source, '--out', 'a.avi']))).toEqual(['mpeg4', 'mp3']);
  expect(codecs(await resultOf(['trim', source, '--end', '1', '--out', 'a.webm']))[0]).toBe('vp9');
});

test.each([
  [[], '192000'],
  [['--bitrate', '320'], '320000'],
])('mp3 %j gives %s bits a second, and no picture', async (args, rate) => {
  const result = await resultOf(['mp3', source, ...args]);
  expect(result).toMatchObject({ width: null, height: null, videoBitrateBps: null, copied: false });
  expect(probe(result.output).streams).toMatchObject([{ codec_name: 'mp3', bit_rate: rate }]);
});

test.each([
  ['trim --start 2 --end 0:04', true, 60, 120],
  ['trim --start 0:01,5 --end 3 --to mkv', false, 45, 90],
  ['trim --start 4', true, 120, 180],
  ['trim --end 1', true, 0, 30],
  ['trim --start 5 --end 6.09', false, 150, 180],
  ['compress --start 1 --end 2.5', false, 30, 75],
])('%s keeps just those frames', async (command, copied, from, to) => {
  const result = await resultOf([...command.split(' '), source]);
  expect([result.copied, frameNumbers(result.output)]).toEqual([copied, range(from, to)]);
});

test('trim finds a keyframe far into a video', async () => {
  const long = clip('long.mp4', picture('64x36'), '-t 120', H264, '-g 60');
  expect((await resultOf(['trim', long, '--start', '1:10', '--end', '1:12'])).copied).toBe(true);
});

test('mp3 takes a span', async () => {
  const { output } = await resultOf(['mp3', source, '--start', '1', '--end', '3']);
  expect(Math.abs(probe(output).format.duration - 2)).toBeLessThan(0.1);
});

test('--under is a hard limit, and works with a span and --mute', async () => {
  const args = ['--under', '100 kb', '--start', '1', '--end', '3', '--mute'];
  const result = await resultOf(['compress', plainClip('a.mp4', 4), ...args]);
  expect(statSync(result.output).size).toBeLessThanOrEqual(100_000);
  expect([codecs(result), result.durationMs]).toEqual([['h264'], 2000]);
});

test.each(['compress', 'convert --to mov', 'mp3', 'trim --end 1'])(
  '%s takes the sound track that --track names',
  async command => {
    const tracks = [picture('160x90'), tone(400), tone(1000), '-map 0 -map 1 -map 2 -t 1'];
    const two = clip('two.mkv', ...tracks, H264, '-c:a aac');
    const { output } = await resultOf([...command.split(' '), two, '--track', '2']);
    const wave = ffmpeg(['-i', output], '-af atrim=0.25:0.75 -ac 1 -ar 48000 -f u8 -');
    const rises = wave.filter((sample, i) => sample >= 128 && wave[i - 1] < 128).length;
    expect(rises * 2).toBeCloseTo(1000, -2);
  },
);

test.each([
  ['convert', 'convert needs --to'],
  ['convert --to gif', '--to takes one of: mp4, mkv, avi, mov, webm.'],
  ['convert --to mkv --out a.mp4', 'End --out with .mkv'],
  ['convert --to mkv --start 1', 'convert takes no --start'],
  ['mp3 --bitrate 64', '128, 192, 320'],
  ['mp3 --out a.mp4', 'always MP3'],
  ['mp3 --track 2', 'no sound track of that number'],
  ['trim --start soon', '--start takes a time'],
  ['trim --start 3 --end 2', 'The start must come before the end'],
  ['trim --end 6.2', 'within the video'],
  ['trim --start 1 --end 1.3', 'Minimum length 0.5 s.'],
  ['mp3 other.mp4', 'Several inputs need --out-dir'],
  ['mp3 --out a.mp3 --out-dir b', 'not both'],
])('%s fails with its cause, and leaves no file', async (command, message) => {
  const { code, stdout, stderr, cwd } = await runCli([...command.split(' '), source, '--json']);
  expect([code, stdout, readdirSync(cwd)]).toEqual([1, '', []]);
  expect(stderr).toContain(message);
});

describe('several inputs', () => {
  test('give one line each, in order, and a failure stops no other', async () => {
    const inputs = [source, fileOf('bad.mp4', 'text'), 'missing.mp4', plainClip('b.mp4', 1)];
    const { code, stdout, cwd } = await runCli(['mp3', ...inputs, '--out-dir', 'a/b', '--json']);
    const lines = stdout.trimEnd().split('\n').map(JSON.parse);
    expect([code, lines.map(line => line.input)]).toEqual([1, inputs]);
    expect(lines[1]).toEqual({ input: inputs[1], error: expect.stringContaining("Can't read") });
    expect(lines[2].error).toContain('no file at missing.mp4');
    expect(readdirSync(join(cwd, 'a/b')).sort()).toEqual(
      [lines[0], lines[3]].map(line => basename(line.output)).sort(),
    );
  });

  test('name the one that failed, without --json too', async () => {
    const silent = clip('silent.mp4', picture('160x90'), '-t 1', H264);
    const { code, stderr } = await runCli(['mp3', silent, source, '--out-dir', '.']);
    expect([code, stderr]).toEqual([1, `${silent}: This video has no audio track.\n`]);
  });

  test('of one name give an output each', async () => {
    const twin = join(newFolder(), basename(source));
    copyFileSync(source, twin);
    const args = [source, twin, source, '--to', 'mkv', '--out-dir', '.'];
    const { code, cwd } = await runCli(['convert', ...args]);
    expect([code, readdirSync(cwd).length]).toEqual([0, 3]);
  });
});
