import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runCli } from '../support/cli';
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

  const { stdout } = await runCli(['compress', plainClip(), '--json'], { command });
  expect(probe(JSON.parse(stdout).output).video.codec_name).toBe('h264');

  const host = await startHost({ command });
  try {
    const [script] = /assets\/[\w-]+\.js/.exec(await (await fetch(host.url)).text());
    expect(await (await fetch(host.url + script)).text()).toContain('Choose a video');
  } finally {
    await host.stop();
  }
});
