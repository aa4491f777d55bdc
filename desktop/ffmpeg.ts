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

/** The folder of ffmpeg and ffprobe, or '' for those on PATH. Installs them if need be. */
export function findFfmpeg(): string {
  if (isRecent('')) {
    return '';
  }
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  const prefix = join(cache, 'video-compressor', `ffmpeg-${INSTALLED_VERSION}`);
  const folder = join(prefix, 'bin');
  if (isRecent(folder)) {
    return folder;
  }
  rmSync(prefix, { recursive: true, force: true });
  const channel = ['--override-channels', '-c', 'conda-forge'];
  // Its output goes to stderr, since stdout may be read as JSON.
  spawnSync(
    'micromamba',
    ['create', '-y', '-p', prefix, ...channel, `ffmpeg=${INSTALLED_VERSION}`],
    {
      stdio: ['ignore', 2, 2],
    },
  );
  if (!isRecent(folder)) {
    throw new Error(`Install FFmpeg ${OLDEST_MAJOR} or later, or micromamba, and put it on PATH.`);
  }
  return folder;
}
