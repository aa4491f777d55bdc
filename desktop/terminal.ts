/** All that the command line prints. */
import { asFailure } from '../src/utils/media/failure';
import { estimatedBytes, videoBps } from '../src/utils/media/plan/estimate';
import { describeFailure } from '../src/utils/text/messages';
import { ALREADY_SMALL, OVER_ESTIMATE, planNotices } from '../src/utils/text/notices';
import { describeChange } from '../src/utils/text/savings';
import { formatBytes } from '../src/utils/text/units';
import type { Listener, Result } from './processFile';

const BAR_CELLS = 30;

export function drawLine(text: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(`\r\x1b[K${text}`);
  }
}

export const listener: Listener = {
  onPlan(tool, source, plan) {
    if (process.stderr.isTTY) {
      const notices = planNotices(tool, source, plan).map(({ text }) => text);
      console.error(
        [...notices, `Estimated size: ${formatBytes(estimatedBytes(plan))}`].join('\n'),
      );
    }
  },
  onProgress({ fraction, attempt }) {
    const bar = '#'.repeat(Math.floor(fraction * BAR_CELLS)).padEnd(BAR_CELLS, '-');
    drawLine(`[${bar}] ${Math.floor(fraction * 100)}%${attempt > 1 ? ', trying again' : ''}`);
  },
};

export const resultJson = (input: string, { output, plan, made }: Result): string =>
  JSON.stringify({
    input,
    output,
    sizeBytes: made.sizeBytes,
    estimatedBytes: estimatedBytes(plan),
    sourceBytes: plan.source.sizeBytes,
    width: made.picture?.width ?? null,
    height: made.picture?.height ?? null,
    durationMs: made.durationMs,
    videoBitrateBps: plan.video && Math.round(videoBps(plan)),
    copied: made.copied,
    overEstimate: made.overEstimate,
  });

export function resultText({ output, tool, plan, made }: Result): string {
  const [before, after] = [plan.source.sizeBytes, made.sizeBytes];
  const alreadySmall = tool === 'compress' && plan.limitBytes === null;
  return [
    output,
    `${formatBytes(before)} → ${formatBytes(after)}, ${describeChange(before, after)}`,
    ...(made.copied
      ? [alreadySmall ? ALREADY_SMALL : 'The picture was copied, with no quality lost.']
      : []),
    ...(made.overEstimate ? [OVER_ESTIMATE] : []),
  ].join('\n');
}

/** The command's own errors, and Node's, are sentences already. */
export function errorText(error: unknown): string {
  const failure = asFailure(error);
  if (failure.code === 'UNEXPECTED' && failure.detail) {
    return failure.detail.replace(/^\w*Error( \[\w+\])?: /, '');
  }
  if (process.env.VIDEO_COMPRESSOR_DEBUG && failure.detail) {
    console.error(failure.detail);
  }
  return describeFailure(failure);
}
