import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { resultOf } from '../support/cli';
import { newFolder, plainClip, probe } from '../support/clips';
import { startHost } from '../support/host';

const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env: process.env, stdio: 'pipe' }).toString();

// Packing builds, so it is done in a copy: other tests are using this checkout's build.
test("npm pack's tarball holds a command that works outside the checkout, with no libraries", async () => {
  const copy = newFolder();
  for (const name of readdirSync('.').filter(
    each => !/^(\.git|node_modules|dist|android|ios|vendor)$/.test(each),
  )) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  const folder = newFolder();
  run(copy, 'npm', 'pack', '--pack-destination', folder);
  run(folder, 'tar', '-xzf', readdirSync(folder)[0]);
  const command = [
    'node',
    join(folder, 'package', require('../../package.json').bin['video-compressor']),
  ];

  const source = plainClip();
  for (const [args, codecs] of [
    [['compress'], 'h264 aac'],
    [['convert', '--to', 'webm'], 'vp9 opus'],
    [['mp3'], 'mp3'],
    [['trim', '--start', '0.5', '--end', '1.5'], 'h264 aac'],
  ]) {
    const { streams } = probe((await resultOf([...args, source], { command })).output);
    expect(streams.map(stream => stream.codec_name).join(' ')).toBe(codecs);
  }

  const host = await startHost({ command });
  try {
    const [script] = /assets\/[\w-]+\.js/.exec(await (await fetch(host.url)).text());
    expect(await (await fetch(host.url + script)).text()).toContain('Extract MP3');
  } finally {
    await host.stop();
  }
});
