import { constants, createWriteStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import * as v from 'valibot';
import type { Workshop } from '../../src/utils/media/job/workshop';
import { asFailure } from '../../src/utils/media/failure';
import { inspect } from '../../src/utils/media/job/inspect';
import type { SourceMedia } from '../../src/utils/media/source/facts';
import { writeStill } from '../../src/utils/media/job/still';
import { folders } from './folders';
import { Id, Offset } from './schemas';

export const copyPath = (id: unknown) => join(folders.scratch, `${v.parse(Id, id)}.copy`);

/** A browser cannot name a file's path, so it sends a copy. A copy serves once, and is deleted. */
export function copyRoutes(workshop: Workshop, stop: AbortSignal): Router {
  const posters = new Map<string, Promise<Buffer | null>>();

  async function takePoster(input: string, source: SourceMedia): Promise<Buffer | null> {
    const path = `${input}.jpg`;
    const poster = await writeStill(workshop, { input, source, path })
      .then(() => readFile(path))
      .catch(() => null);
    await Promise.all([input, path].map(workshop.remove));
    return poster;
  }

  return Router()
    .put('/:id', async (request, response) => {
      const path = copyPath(request.params.id);
      const start = v.parse(Offset, request.query.at);
      // Pieces may come with gaps between them, so the file is not truncated.
      const flags = constants.O_WRONLY + constants.O_CREAT;
      const file = createWriteStream(path, {
        flags: flags as never,
        start,
        highWaterMark: 2 ** 20,
      });
      try {
        await pipeline(request.iterator({ destroyOnReturn: false }), file);
        response.end();
      } catch (error) {
        await rm(path, { force: true });
        // A browser reads the answer only after it has sent everything.
        request.resume();
        throw asFailure(error);
      }
    })
    .post('/:id/facts', async (request, response) => {
      const input = copyPath(request.params.id);
      try {
        const source = await inspect(workshop, input, stop);
        response.json(source);
        posters.set(input, takePoster(input, source));
      } catch (error) {
        await rm(input, { force: true });
        throw error;
      }
    })
    .post('/:id/poster', async (request, response) => {
      const input = copyPath(request.params.id);
      const poster = await posters.get(input);
      posters.delete(input);
      response
        .status(poster ? 200 : 404)
        .type('jpg')
        .send(poster);
    })
    .delete('/:id', async (request, response) => {
      await rm(copyPath(request.params.id), { force: true });
      response.end();
    });
}
