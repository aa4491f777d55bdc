import { asFailure, Failure } from '../media/failure';
import { callHost, failureFrom, hostUrl, jsonBody } from './host.web';
import { fileOf } from './picker.web';
import type { Media } from './types';
import { spansToProbe, upload } from './upload.web';

interface JobLine {
  fraction?: number;
  sizeBytes?: number;
  failure?: string;
}

async function follow(job: Response, onProgress: (fraction: number) => void) {
  const reader = job.body?.pipeThrough(new TextDecoderStream()).getReader();
  let rest = '';
  for (;;) {
    const chunk = await reader?.read().catch(() => undefined);
    if (!chunk?.value) {
      throw new Failure('ENGINE_UNAVAILABLE');
    }
    const lines = (rest + chunk.value).split('\n');
    rest = lines.pop() ?? '';
    for (const { fraction, sizeBytes, failure } of lines.map((line): JobLine => JSON.parse(line))) {
      if (sizeBytes !== undefined) {
        return { sizeBytes };
      }
      if (fraction === undefined) {
        throw failureFrom(failure);
      }
      onProgress(fraction);
    }
  }
}

let posterUrl = '';

export const media: Media = {
  async inspect(video) {
    const file = fileOf(video);
    await upload(video.uri, file, await spansToProbe(file));
    return (await callHost('POST', hostUrl('copies', video.uri, 'facts'))).json();
  },

  async poster(video) {
    const poster = await callHost('POST', hostUrl('copies', video.uri, 'poster'));
    URL.revokeObjectURL(posterUrl);
    posterUrl = URL.createObjectURL(await poster.blob());
    return posterUrl;
  },

  async encode({ jobId, video, plan, outputName }, onProgress, signal) {
    const file = fileOf(video);
    const jobUrl = hostUrl('jobs', jobId);
    try {
      await upload(jobId, file, [[0, file.size]], signal);
      const job = await callHost('PUT', jobUrl, jsonBody({ outputName, plan }));
      // The answer stays open, so that it ends only when FFmpeg has exited and its files are gone.
      const cancel = () => Promise.allSettled([callHost('DELETE', jobUrl)]);
      signal.addEventListener('abort', cancel);
      if (signal.aborted) {
        await cancel();
      }
      return await follow(job, onProgress);
    } catch (error) {
      await Promise.allSettled([callHost('DELETE', hostUrl('copies', jobId))]);
      throw asFailure(error);
    }
  },
};
