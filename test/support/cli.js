import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { newFolder } from './clips';
import { CLI } from './host';

export function startCli(args, { cwd = newFolder(), command = [process.execPath, CLI], env } = {}) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { ...process.env, ...env },
  });
  const text = { stdout: '', stderr: '' };
  for (const name of Object.keys(text)) {
    child[name].setEncoding('utf8').on('data', chunk => (text[name] += chunk));
  }
  return { child, cwd, ended: once(child, 'close').then(([code]) => ({ code, cwd, ...text })) };
}

export const runCli = (args, options) => startCli(args, options).ended;
