import { exists, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { encode } from '../media/job/produce';
import { ANDROID_ENCODERS, IOS_ENCODERS } from '../media/ffmpeg/encoders';
import type { Workshop } from '../media/job/workshop';
import { Failure } from '../media/failure';
import { inspect } from '../media/job/inspect';
import { writeStill } from '../media/job/still';
import { engine } from './engine';
import { fileUrl, outputPath, remove, scratchPath, thumbnailPath } from './folders';
import { addScrap } from './scraps';
import type { Media } from './types';

export const workshop = (): Workshop => ({
  engine,
  encoders: Platform.OS === 'ios' ? IOS_ENCODERS : ANDROID_ENCODERS,
  write: (path, text) => writeFile(path, text),
  remove,
  everySecond(tick) {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  },
});

async function moveToOutputs(path: string, name: string): Promise<void> {
  // On Android, RNFS would replace it.
  if (await exists(outputPath(name))) {
    throw new Failure('UNEXPECTED', 'An output of that name exists.');
  }
  await moveFile(path, outputPath(name));
}

export const media: Media = {
  inspect: video => inspect(workshop(), video.uri),

  async poster(video, source) {
    const path = `${scratchPath()}.jpg`;
    addScrap(video, path);
    await writeStill(workshop(), { input: video.uri, source, path });
    return fileUrl(path);
  },

  async encode({ jobId, video, plan, outputName }, onProgress, signal) {
    const thumbnail = thumbnailPath(jobId);
    const { path, sizeBytes } = await encode(workshop(), {
      input: video.uri,
      plan,
      scratchStem: scratchPath(),
      thumbnailPath: thumbnail,
      onProgress,
      signal,
    });
    try {
      await moveToOutputs(path, outputName);
    } catch (error) {
      await Promise.all([remove(path), remove(thumbnail)]);
      throw error;
    }
    return { sizeBytes };
  },
};
