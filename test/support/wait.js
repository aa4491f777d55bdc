import { execFileSync } from 'node:child_process';

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Resolves with the first true value that `look` gives. */
export async function until(look) {
  for (let tries = 0; tries < 3000; tries += 1) {
    const value = await look();
    if (value) {
      return value;
    }
    await pause(20);
  }
  throw new Error(`Never came true: ${look}`);
}

/** The running FFmpeg commands that name `text`, such as a test's own folder. */
export const ffmpegsUsing = text =>
  execFileSync('ps', ['-A', '-ww', '-o', 'args='], { encoding: 'utf8' })
    .split('\n')
    .filter(line => /^\S*ffmpeg /.test(line) && line.includes(text));
