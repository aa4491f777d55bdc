import type { Exit, Session, Workshop } from './workshop';
import { Failure, saysDiskIsFull } from '../failure';

/** A hardware encoder that hangs may never notice a cancel. */
const EXIT_GRACE_SECONDS = 10;

export interface Watch {
  signal?: AbortSignal;
  /** Asked once a second. True ends the session. */
  hasStalled?: () => boolean;
}

/**
 * Starts a session and waits for it to exit, also after an abort or a stall. Time is counted in
 * ticks, so a device that slept does not look stalled.
 */
export async function supervise(
  workshop: Workshop,
  start: () => Session,
  { signal, hasStalled }: Watch,
): Promise<Exit> {
  if (signal?.aborted) {
    throw new Failure('CANCELLED');
  }
  const session = start();
  let secondsSinceStop: number | undefined;
  const stop = () => {
    secondsSinceStop ??= 0;
    session.cancel();
  };
  let stopTicking = () => {};
  const abandoned = new Promise<Exit>(resolve => {
    stopTicking = workshop.everySecond(() => {
      if (secondsSinceStop === undefined) {
        if (hasStalled?.()) {
          stop();
        }
      } else if (++secondsSinceStop >= EXIT_GRACE_SECONDS) {
        resolve({ code: -1, log: '' });
      }
    });
  });
  signal?.addEventListener('abort', stop);
  try {
    const exit = await Promise.race([session.exit, abandoned]);
    if (signal?.aborted) {
      throw new Failure('CANCELLED');
    }
    if (saysDiskIsFull(exit.log) && exit.code !== 0) {
      throw new Failure('NO_STORAGE', exit.log);
    }
    return secondsSinceStop === undefined ? exit : { code: -1, log: `${exit.log}\nIt stalled.` };
  } finally {
    stopTicking();
    signal?.removeEventListener('abort', stop);
  }
}
