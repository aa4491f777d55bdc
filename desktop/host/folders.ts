import { mkdir, rm } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

const root = resolve(process.env.VIDEO_COMPRESSOR_DATA || join(homedir(), '.video-compressor'));

export const folders = {
  root,
  outputs: join(root, 'outputs'),
  thumbnails: join(root, 'thumbnails'),
  store: join(root, 'store'),
  /** Copies of picked videos, and files still being written. */
  scratch: join(root, '.scratch'),
};

export const clearScratch = () => rm(folders.scratch, { recursive: true, force: true });

export const makeFolders = () =>
  Promise.all(Object.values(folders).map(path => mkdir(path, { recursive: true, mode: 0o700 })));
