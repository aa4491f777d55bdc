import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Failure } from '../../src/utils/media/failure';
import { readKeyframes } from '../../src/utils/media/job/cut';
import { inspect } from '../../src/utils/media/job/inspect';
import { writePreview } from '../../src/utils/media/job/preview';
import { produce } from '../../src/utils/media/job/produce';
import { writeStill } from '../../src/utils/media/job/still';
import type { Task } from '../../src/utils/media/job/task';
import type { Workshop } from '../../src/utils/media/job/workshop';
import { moveWithoutOverwriting } from '../disk';
import { folders, makeFolders, outputPath, thumbnailPath } from './folders';
import type { Step } from './schemas';

/** Frames and preview copies are small. They go to the page whole, and the host keeps nothing. */
async function handOver(workshop: Workshop, path: string, write: () => Promise<unknown>) {
  try {
    await write();
    return await readFile(path, 'base64');
  } finally {
    await workshop.remove(path);
  }
}

const place = (to: string) => (from: string) =>
  moveWithoutOverwriting(from, to).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Failure('FOLDER_GONE', error.message) : error;
  });

/** Runs one of the core's steps, and resolves with what the page gets as its result. */
export async function runStep(
  workshop: Workshop,
  step: Step,
  call: Pick<Task, 'input' | 'signal' | 'onProgress'>,
): Promise<unknown> {
  await makeFolders();
  const scratchStem = join(folders.scratch, randomUUID());
  const path = `${scratchStem}.loan`;
  switch (step.name) {
    case 'inspect':
      return inspect(workshop, call.input, call.signal);
    case 'keyframes':
      return readKeyframes(workshop, { ...call, ...step });
    case 'frame':
      return handOver(workshop, path, () => writeStill(workshop, { ...call, ...step, path }));
    case 'preview':
      return handOver(workshop, path, () =>
        writePreview(workshop, { ...call, ...step, scratchStem, place: place(path) }),
      );
    case 'produce':
      return produce(workshop, {
        ...call,
        plan: step.plan,
        scratchStem,
        thumbnailPath: thumbnailPath(step.jobId),
        place: place(outputPath(step.outputName)),
      });
  }
}
