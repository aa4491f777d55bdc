import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resultOf, runCli, wrapping } from '../support/cli';
import { clip, newFolder } from '../support/clips';
import { frameNumbers, numberedClip, range } from '../support/forms';

let source;
beforeAll(() => (source = numberedClip('Clip.mp4', 6)));

/** Runs a command, and gives its result and the arguments of each probe of `input`. */
async function watched(tool, input, options) {
  const log = join(newFolder(), 'probes');
  const env = wrapping({ ffprobe: `printf '%s\\n' "$*" >> '${log}'` });
  const result = await resultOf([tool, input, ...options.split(' ')], { env });
  const probes = readFileSync(log, 'utf8').split('\n');
  return { ...result, probes: probes.filter(line => line.includes(`file:${input} `)) };
}

test.each([
  ['trim', '--start 2 --end 4', 2],
  ['trim', '--start 2.5 --end 4', 2],
  ['trim', '--end 1', 2],
  ['trim', '--start 4', 2],
  ['compress', '--start 1 --end 3', 2],
  ['mp3', '--start 1 --end 3', 2],
  ['convert', '--to mov', 1],
])('%s %s takes over each probe that was begun for it', async (tool, options, count) => {
  expect((await watched(tool, source, options)).probes).toHaveLength(count);
});

test('a probe that was begun on a wrong guess is not used', async () => {
  const late = clip('late.mp4', ['-i', source], '-an -c copy -output_ts_offset 3');
  const { copied, output, probes } = await watched('trim', late, '--start 2.1 --end 4');
  expect([copied, probes.length]).toEqual([false, 3]);
  expect(frameNumbers(output)).toEqual(range(63, 120));
});

test('each of several inputs is read for itself', async () => {
  const short = join(newFolder(), 'Clip.mp4');
  copyFileSync(numberedClip('short.mp4', 1), short);
  const { stdout } = await runCli(['trim', source, short, source, '--out-dir', '.', '--json']);
  const outputs = stdout.trimEnd().split('\n');
  expect(outputs.map(line => frameNumbers(JSON.parse(line).output))).toEqual(
    [180, 30, 180].map(frames => range(0, frames)),
  );
});

test('a pipe is refused, and nothing is left waiting on it', async () => {
  const pipe = join(newFolder(), 'pipe.mp4');
  execFileSync('mkfifo', [pipe]);
  const { code, stderr } = await runCli(['trim', pipe, '--end', '1']);
  expect([code, stderr]).toEqual([1, expect.stringContaining('There is no file')]);
});
