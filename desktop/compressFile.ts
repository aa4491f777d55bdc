import { randomBytes } from 'node:crypto';
import { access, constants, lstat, rm, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { planCompress } from '../src/utils/media/tools/compress';
import { encode } from '../src/utils/media/job/produce';
import type { Workshop } from '../src/utils/media/job/workshop';
import { estimatedBytes, storageNeeded } from '../src/utils/media/plan/estimate';
import { Failure } from '../src/utils/media/failure';
import { inspect } from '../src/utils/media/job/inspect';
import { outputName } from '../src/utils/media/job/names';
import { planDurationMs, type Plan } from '../src/utils/media/plan/plan';
import { freeBytes, moveWithoutOverwriting } from './disk';
import type { CompressOptions } from './options';

export interface Listener {
  onPlan(plan: Plan): void;
  onProgress(fraction: number): void;
}

const alreadyExists = (path: string) => new Error(`${path} already exists, and is left as it is.`);

async function checkPaths({ input, out }: CompressOptions, folder: string): Promise<void> {
  // FFmpeg would wait for ever on a pipe.
  if (!(await stat(input).catch(() => null))?.isFile()) {
    throw new Error(`${new Failure('UNREADABLE').message} There is no file at ${input}`);
  }
  if (out !== undefined && (await lstat(resolve(out)).catch(() => null))) {
    throw alreadyExists(out);
  }
  await access(`${folder}/`, constants.W_OK).catch(() => {
    throw new Error(`Can't write to the folder ${folder}`);
  });
}

/** Another command may take a name at any moment, so only the move itself can tell. */
async function giveName(partial: string, { input, out }: CompressOptions): Promise<string> {
  const at = new Date();
  const taken: string[] = [];
  for (;;) {
    const name = out ?? outputName({ sourceName: basename(input), tool: 'compress', at, taken });
    try {
      await moveWithoutOverwriting(partial, name);
      return resolve(name);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
        throw error;
      }
      if (out !== undefined) {
        throw alreadyExists(out);
      }
      taken.push(name);
    }
  }
}

export async function compressFile(
  workshop: Workshop,
  options: CompressOptions,
  listener: Listener,
  signal: AbortSignal,
) {
  const folder = dirname(resolve(options.out ?? 'unnamed'));
  await checkPaths(options, folder);
  const plan = planCompress(await inspect(workshop, options.input, signal), options.settings);
  if ((await freeBytes(folder)) < storageNeeded(plan)) {
    throw new Failure('NO_STORAGE');
  }
  listener.onPlan(plan);

  const { path, sizeBytes } = await encode(workshop, {
    input: options.input,
    plan,
    scratchStem: join(folder, `.video-compressor-${randomBytes(6).toString('hex')}`),
    onProgress: listener.onProgress,
    signal,
  });
  try {
    return {
      output: await giveName(path, options),
      sizeBytes,
      estimatedBytes: estimatedBytes(plan),
      sourceBytes: plan.sourceBytes,
      width: plan.video.width,
      height: plan.video.height,
      durationMs: Math.round(planDurationMs(plan)),
      videoBitrateBps: plan.video.bitrateBps,
    };
  } finally {
    await rm(path, { force: true });
  }
}
