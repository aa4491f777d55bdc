import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { newFolder } from './clips';

export const CLI = resolve('dist/cli.mjs');

/** Starts the desktop run on a data folder of its own. */
export async function startHost({ data = newFolder(), port = 0, command = ['node', CLI] } = {}) {
  const child = spawn(command[0], command.slice(1), {
    env: { ...process.env, VIDEO_COMPRESSOR_DATA: data, VIDEO_COMPRESSOR_PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = new URL(/http:\S+/.exec(greeting)[0]);
  const host = {
    data,
    /** Where the test sees the data folder. */
    view: data,
    pid: child.pid,
    url: url.href,
    port: Number(url.port),
    path: (...parts) => join(host.view, ...parts),
    list: folder => (existsSync(host.path(folder)) ? readdirSync(host.path(folder)) : []),
    jobs: () =>
      host
        .list('store')
        .filter(key => key.startsWith('job.'))
        .map(key => JSON.parse(readFileSync(host.path('store', key), 'utf8')).value)
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  return host;
}
