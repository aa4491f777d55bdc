import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function answers(path: string): Promise<boolean> {
  const socket = connect(path);
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/**
 * Keeps other hosts off a folder until the returned function is called. The lock is a listening
 * socket, so it ends with its process however that dies. It lies outside the folder, whose path may
 * be too long for a socket, and whose drive may hold none.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const name = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex');
  const path = join(tmpdir(), `video-compressor-${name.slice(0, 16)}.lock`);
  const inUse = new Error(
    `Another host is using ${folder}: stop it, or set VIDEO_COMPRESSOR_DATA to another folder.`,
  );
  const server = createServer(socket => socket.destroy());
  const take = () =>
    once(server.listen(path), 'listening').then(
      () => true,
      (error: NodeJS.ErrnoException) =>
        error.code === 'EADDRINUSE' ? false : Promise.reject(error),
    );
  if (!(await take())) {
    if (await answers(path)) {
      throw inUse;
    }
    await rm(path, { force: true });
    if (!(await take())) {
      throw inUse;
    }
  }
  return () => server.close();
}
