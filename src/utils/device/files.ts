import { getFSInfo, mkdir, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  fileUrl,
  outputPath,
  OUTPUTS,
  remove,
  RUNS,
  THIS_RUN,
  thumbnailPath,
  THUMBNAILS,
} from './folders';
import type { Files } from './types';

async function findLeftovers(): Promise<string[]> {
  const earlierRuns = (await readDir(RUNS)).filter(({ name }) => name !== THIS_RUN);
  // A pick from Photos passes through here, and stays if the app is closed at that moment.
  const copies =
    Platform.OS === 'ios'
      ? (await readDir(TemporaryDirectoryPath)).filter(entry => entry.isFile())
      : [];
  return [...earlierRuns, ...copies].map(({ path }) => path);
}

export const files: Files = {
  async listOutputs() {
    return Object.fromEntries((await readDir(OUTPUTS)).map(({ name, size }) => [name, size]));
  },

  outputUrl: name => fileUrl(outputPath(name)),
  thumbnailUrl: jobId => fileUrl(thumbnailPath(jobId)),
  removeOutput: name => remove(outputPath(name)),
  removeThumbnail: jobId => remove(thumbnailPath(jobId)),

  async freeBytes() {
    return (await getFSInfo()).freeSpace;
  },

  async prepare() {
    // The sweep comes before any other folder is made: on a full disk, it is what makes the room.
    await mkdir(RUNS, { NSURLIsExcludedFromBackupKey: true });
    // What cannot be removed now waits for the next launch, and must not stop this one.
    await Promise.allSettled((await findLeftovers()).map(remove));
    for (const folder of [OUTPUTS, THUMBNAILS, `${RUNS}/${THIS_RUN}`]) {
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
    }
  },
};
