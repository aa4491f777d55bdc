import { join } from 'node:path';
import express, { Router } from 'express';
import * as v from 'valibot';
import { encode, type EncodeTask } from '../../src/utils/media/job/produce';
import type { Workshop } from '../../src/utils/media/job/workshop';
import { asFailure, Failure } from '../../src/utils/media/failure';
import { moveWithoutOverwriting } from '../disk';
import { copyPath } from './copyRoutes';
import { outputPath, thumbnailPath } from './fileRoutes';
import { folders, makeFolders } from './folders';
import { Id, JobOrder } from './schemas';

async function produce(workshop: Workshop, task: Required<EncodeTask>, destination: string) {
  await makeFolders();
  const { path, sizeBytes } = await encode(workshop, task);
  try {
    await moveWithoutOverwriting(path, destination);
  } catch (error) {
    await Promise.all([path, task.thumbnailPath].map(workshop.remove));
    throw error;
  }
  return { sizeBytes };
}

/** One job at a time. Its answer is a JSON value a line: progress, then the size or a failure. */
export function jobRoutes(workshop: Workshop, stop: AbortSignal): Router {
  let running: { id: string; cancel: AbortController } | undefined;

  return Router()
    .put('/:id', express.json(), async (request, response) => {
      const id = v.parse(Id, request.params.id);
      const { outputName, plan } = v.parse(JobOrder, request.body);
      if (running) {
        throw new Failure('BUSY');
      }
      const cancel = new AbortController();
      running = { id, cancel };
      // The page was closed or reloaded.
      response.once('close', () => cancel.abort());
      const say = (line: object) => response.write(`${JSON.stringify(line)}\n`);
      response.type('application/x-ndjson').flushHeaders();

      const task = {
        input: copyPath(id),
        plan,
        scratchStem: join(folders.scratch, id),
        thumbnailPath: thumbnailPath(id),
        onProgress: (fraction: number) => say({ fraction }),
        signal: AbortSignal.any([cancel.signal, stop]),
      };
      const ending = await produce(workshop, task, outputPath(outputName)).catch(error => ({
        failure: asFailure(error).code,
      }));
      running = undefined;
      await workshop.remove(task.input);
      say(ending);
      response.end();
    })
    .delete('/:id', (request, response) => {
      if (running?.id === request.params.id) {
        running.cancel.abort();
      }
      response.end();
    });
}
