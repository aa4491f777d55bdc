#!/usr/bin/env node
import { estimatedBytes } from '../src/utils/media/plan/estimate';
import { asFailure, Failure } from '../src/utils/media/failure';
import { pictureNotices, sizeNotices } from '../src/utils/text/notices';
import { describeChange } from '../src/utils/text/savings';
import { formatBytes } from '../src/utils/text/units';
import { compressFile, type Listener } from './compressFile';
import { findFfmpeg } from './ffmpeg';
import { parseCompressOptions, USAGE } from './options';
import { stopSignal } from './stopSignal';
import { createWorkshop } from './workshop';

const BAR_CELLS = 30;

function drawLine(text: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(`\r\x1b[K${text}`);
  }
}

const terminal: Listener = {
  onPlan(plan) {
    if (process.stderr.isTTY) {
      const estimate = `Estimated size: ${formatBytes(estimatedBytes(plan))}`;
      console.error([...pictureNotices(plan), ...sizeNotices(plan), estimate].join('\n'));
    }
  },
  onProgress(fraction) {
    const bar = '#'.repeat(Math.floor(fraction * BAR_CELLS)).padEnd(BAR_CELLS, '-');
    drawLine(`[${bar}] ${Math.floor(fraction * 100)}%`);
  },
};

async function compress(args: string[]): Promise<void> {
  const options = parseCompressOptions(args);
  const workshop = createWorkshop(findFfmpeg());
  const result = await compressFile(workshop, options, terminal, stopSignal()).finally(() =>
    drawLine(''),
  );
  const { output, sourceBytes, sizeBytes } = result;
  const sizes = `${formatBytes(sourceBytes)} → ${formatBytes(sizeBytes)}`;
  console.log(
    options.json
      ? JSON.stringify(result)
      : `${output}\n${sizes}, ${describeChange(sourceBytes, sizeBytes)}`,
  );
}

const args = process.argv.slice(2);
try {
  if (args.length === 0) {
    // Loaded late, so that `compress` does not pay for the web server.
    const { serve } = await import('./host/serve');
    await serve(findFfmpeg(), stopSignal());
  } else if (args.includes('--help') || args.includes('-h')) {
    console.log(USAGE);
  } else {
    await compress(args);
  }
} catch (error) {
  const { code, message, detail } = asFailure(error);
  console.error(code === 'UNEXPECTED' && error instanceof Error ? error.message : message);
  if (error instanceof Failure && detail && process.env.VIDEO_COMPRESSOR_DEBUG) {
    console.error(detail);
  }
  process.exitCode = code === 'CANCELLED' ? 130 : 1;
}
