import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express, { type ErrorRequestHandler } from 'express';
import { isValiError } from 'valibot';
import { asFailure } from '../../src/utils/media/failure';
import { createWorkshop } from '../workshop';
import { copyRoutes } from './copyRoutes';
import { fileRoutes } from './fileRoutes';
import { clearScratch, folders, makeFolders } from './folders';
import { ownPagesOnly } from './guard';
import { jobRoutes } from './jobRoutes';
import { storeRoutes } from './storeRoutes';
import { tether } from './tether';

const DEFAULT_PORT = 4747;
/** The build puts the pages beside this module. */
const PAGES = fileURLToPath(new URL(/* @vite-ignore */ 'web', import.meta.url));

const answerWithFailure: ErrorRequestHandler = (error: { status?: number }, _, response, _next) => {
  const status = isValiError(error) ? 400 : (error.status ?? 500);
  response.status(status).json({ failure: asFailure(error).code });
};

/** Serves the app on loopback until `stop` aborts. */
export async function serve(ffmpegFolder: string, stop: AbortSignal): Promise<void> {
  const stopped = once(stop, 'abort');
  const workshop = createWorkshop(ffmpegFolder, tether);
  const port = Number(process.env.VIDEO_COMPRESSOR_PORT || DEFAULT_PORT);
  const server = express()
    .use(ownPagesOnly)
    .use('/api/copies', copyRoutes(workshop, stop))
    .use('/api/jobs', jobRoutes(workshop, stop))
    .use('/api/store', storeRoutes)
    .use('/api', fileRoutes)
    .use(express.static(PAGES))
    .use(answerWithFailure)
    .listen(port, '127.0.0.1');
  // Copying a long video from a slow drive can take longer than Node's five minutes.
  server.requestTimeout = 0;
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Can't listen on port ${port}: set VIDEO_COMPRESSOR_PORT. ${error.message}`);
  });
  try {
    // Only now, so that a second start cannot clear a running host's files.
    await clearScratch();
    await makeFolders();
    console.log(`Open http://127.0.0.1:${(server.address() as AddressInfo).port}/ in a browser.`);
    console.log(`Files are kept in ${folders.root}. Ctrl-C stops.`);
    await stopped;
  } finally {
    server.close().closeAllConnections();
  }
  await clearScratch();
}
