import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { atTheJob, resultOf, runCli } from '../support/cli';
import { digest, newFolder, plainClip, probe } from '../support/clips';
import { fileOf } from '../support/editFile';
import { AWKWARD } from '../support/engineContract';

let source;
beforeAll(() => (source = plainClip('Clip.MOV', 1, '1280x720')));

const compress = (args, options) => resultOf(['compress', ...args], options);

test('--json prints one object, and the output has a dated name in the working folder', async () => {
  const cwd = newFolder();
  const result = await compress([source, '--preset', 'max'], { cwd });
  expect(readdirSync(cwd)).toEqual([expect.stringMatching(/^Clip_compress_\d{8}_\d{6}\.mp4$/)]);
  expect(result).toMatchObject({
    input: source,
    output: join(cwd, readdirSync(cwd)[0]),
    sizeBytes: statSync(result.output).size,
    estimatedBytes: expect.any(Number),
    sourceBytes: statSync(source).size,
    width: 854,
    height: 480,
    durationMs: expect.closeTo(1000, -2),
    videoBitrateBps: expect.any(Number),
    copied: false,
  });
  expect(probe(result.output).video.height).toBe(480);
});

test.each([
  ['high', 1080],
  ['balanced', 720],
  [null, 720],
])('--preset %s gives %ip', async (preset, height) => {
  const args = [plainClip('a.mp4', 0.5, '1920x1080'), ...(preset ? ['--preset', preset] : [])];
  expect(probe((await compress(args)).output).video.height).toBe(height);
});

test('without --json it prints the file and the saving', async () => {
  const { stdout } = await runCli(['compress', source, '--out', 'a.mp4']);
  expect(stdout).toMatch(/a\.mp4\n.+ → .+, \d+% smaller\n$/);
});

test('--short-side, --quality and --mute make a Custom setting', async () => {
  const custom = quality =>
    compress([source, '--short-side', '360', '--quality', quality, '--mute']);
  const [low, high] = [await custom('50'), await custom('100')];
  expect(probe(low.output).streams).toMatchObject([{ width: 640, height: 360 }]);
  expect(high.estimatedBytes / low.estimatedBytes).toBeCloseTo(2, 1);
});

test.each([AWKWARD, '--json.mp4', 'concat:a.mp4', 'pipe:0', '$(touch x).MP4'])(
  '%s is only a name',
  async name => {
    const cwd = newFolder();
    copyFileSync(source, join(cwd, name));
    const { output } = await compress([name, '--out', `-${name.slice(2)} 2`], { cwd });
    expect(readdirSync(cwd).sort()).toEqual([name, basename(output)].sort());
    expect(probe(output).video.codec_name).toBe('h264');
  },
);

test('commands in the same second do not collide', async () => {
  const cwd = newFolder();
  await Promise.all([1, 2, 3].map(() => compress([source], { cwd })));
  expect(readdirSync(cwd)).toHaveLength(3);
});

test('it never overwrites a file, the source least of all', async () => {
  const own = plainClip();
  const before = digest(own);
  const { code, stderr } = await runCli(['compress', own, '--out', own]);
  expect([code, digest(own)]).toEqual([1, before]);
  expect(stderr).toContain('already exists');
});

test('nor one that appears during the job', async () => {
  const env = atTheJob('printf mine > a.mp4');
  const { cwd, stderr } = await runCli(['compress', source, '--out', 'a.mp4'], { env });
  expect(stderr).toContain('already exists');
  expect(readdirSync(cwd)).toEqual(['a.mp4']);
  expect(readFileSync(join(cwd, 'a.mp4'), 'utf8')).toBe('mine');
});

test.each([
  [() => [fileOf('a.mp4', 'text')], "Can't read this video. It is damaged"],
  [() => [fileOf('a.mp4', '')], "Can't read this video. The file is empty."],
  [() => ['missing.mp4'], 'There is no file at missing.mp4'],
  [() => [source, '--out', 'nowhere/a.mp4'], "Can't write to the folder"],
  [() => [source, '--out', 'a.webm'], 'always MP4'],
  [() => [source, '--preset', 'tiny'], 'high, balanced, max'],
  [() => [source, '--quality', '5'], 'from 10 to 100'],
  [() => [source, '--preset', 'max', '--quality', '50'], 'Leave --preset out'],
  [() => [source, '--under', 'small'], '--under takes a size'],
  [() => [source, '--under', '8', '--preset', 'max'], '--under chooses the picture itself'],
  [() => [source, '--under', '1KB'], "This video won't fit in 1 KB. It needs"],
  [() => [source, '--to', 'mkv'], 'compress takes no --to'],
  [() => [], 'Usage:'],
])('bad input %# fails with its cause, and leaves no file', async (args, message) => {
  const { code, stdout, stderr, cwd } = await runCli(['compress', ...args(), '--json']);
  expect([code, stdout, readdirSync(cwd)]).toEqual([1, '', []]);
  expect(stderr).toContain(message);
});

test('--help lists each tool', async () => {
  const { code, stdout } = await runCli(['--help']);
  expect(code).toBe(0);
  expect(stdout).toMatch(/compress INPUT[^]+convert INPUT[^]+mp3 INPUT[^]+trim INPUT/);
});
