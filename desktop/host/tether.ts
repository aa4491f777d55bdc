import { spawn, type ChildProcess } from 'node:child_process';

const WATCH = "process.stdin.on('end', () => process.kill(+process.argv[1], 'SIGKILL')).resume()";

/** Ends a child even if we are killed outright: a watcher waits for its pipe from us to close. */
export function tether(child: ChildProcess): void {
  const watcher = spawn(process.execPath, ['-e', WATCH, String(child.pid)], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  child.once('exit', () => watcher.kill('SIGKILL'));
}
