import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

/** FFmpeg 7 does not report frames that fail to decode, so damage would pass as a frozen picture. */
const OLDEST_MAJOR = 8;
const INSTALLED_VERSION = '9.0.2';

function isRecent(folder: string): boolean {
  const { stdout } = spawnSync(join(folder, 'ffprobe'), ['-version'], { encoding: 'utf8' });
  // Builds from Git have no release number, but libavformat's has run 54 ahead of it since 4.0.
  return Number(/libavformat +(\d+)/.exec(stdout ?? '')?.[1]) - 54 >= OLDEST_MAJOR;
}

function prefix(): string {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  return join(cache, 'video-compressor', `ffmpeg-${INSTALLED_VERSION}`);
}

const installedFolder = () => join(prefix(), 'bin');

function install(): string {
  rmSync(prefix(), { recursive: true, force: true });
  const channel = ['--override-channels', '-c', 'conda-forge'];
  const args = ['create', '-y', '-p', prefix(), ...channel, `ffmpeg=${INSTALLED_VERSION}`];
  // Its output goes to stderr, since stdout may be read as JSON.
  spawnSync('micromamba', args, { stdio: ['ignore', 2, 2] });
  return installedFolder();
}

/**
 * Finds ffmpeg and ffprobe, or installs them, and gives what `begin` made of their folder, which is ''
 * for those on PATH. It is called for each folder that is tried, so that its work runs during the check.
 */
export function withFfmpeg<T>(begin: (folder: string) => T): T {
  function tryFolder(folder: string) {
    const begun = begin(folder);
    return isRecent(folder) ? { begun } : null;
  }
  const found = tryFolder('') ?? tryFolder(installedFolder()) ?? tryFolder(install());
  if (!found) {
    throw new Error(`Install FFmpeg ${OLDEST_MAJOR} or later, or micromamba, and put it on PATH.`);
  }
  return found.begun;
}

export const findFfmpeg = (): string => withFfmpeg(folder => folder);
