import { rename, rm, statfs, writeFile } from 'node:fs/promises';

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Rejects with EEXIST if `to` is taken. A hard link would do it in one step, but exFAT has none. */
export async function moveWithoutOverwriting(from: string, to: string): Promise<void> {
  await writeFile(to, '', { flag: 'wx' });
  try {
    await rename(from, to);
  } catch (error) {
    await rm(to);
    throw error;
  }
}
