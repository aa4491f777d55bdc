import { createSelector } from '@reduxjs/toolkit';
import type { FailureCode } from '../../utils/media/failure';
import type { Tool } from '../../utils/media/tools/catalogue';
import type { Refusal } from '../draft';
import { totalSaved } from '../history';
import type { DoneJob } from '../storage/format';
import type { RootState } from '../types';
import { mayRetry } from './ordering';

/** Where Processing leads: to Result, to Summary, back to the form, or to its own failure page. */
export type Outcome =
  | { status: 'done'; jobId: string }
  | { status: 'summary' }
  | { status: 'cancelled' }
  | { status: 'failed'; code: FailureCode; canRetry: boolean };

/** Null until the queue has ended. */
export const selectOutcome = createSelector(
  [({ queue }: RootState) => (queue?.status === 'ended' ? queue : null)],
  (queue): Outcome | null => {
    const [order] = queue?.orders ?? [];
    if (!queue) {
      return null;
    }
    if (queue.several || !order) {
      return { status: 'summary' };
    }
    if (order.status === 'failed' && order.code) {
      return { status: 'failed', code: order.code, canRetry: mayRetry(order) };
    }
    return order.status === 'done' ? { status: 'done', jobId: order.id } : { status: 'cancelled' };
  },
);

export interface Summary {
  tool: Tool;
  /** In the order in which they were chosen. */
  done: DoneJob[];
  savedBytes: number;
  /** Each file that was refused or failed, with its cause. */
  problems: Refusal[];
  /** The names of those that were skipped or stopped. */
  cancelled: string[];
  /** How many `retryQueue` would run. */
  retryCount: number;
  /** A full disk stopped the queue. */
  diskFull: boolean;
}

export const selectSummary = createSelector(
  [
    (state: RootState) => state.queue?.tool,
    (state: RootState) => state.queue?.orders,
    (state: RootState) => state.queue?.refusals,
    (state: RootState) => state.history,
  ],
  (tool, orders, refusals, history): Summary | null => {
    if (!tool || !orders || !refusals) {
      return null;
    }
    const done = orders.map(order => history[order.id]).filter(job => job?.status === 'done');
    const failures = orders.flatMap(({ status, code, video }) =>
      status === 'failed' && code ? [{ name: video.name, code }] : [],
    );
    return {
      tool,
      done,
      savedBytes: totalSaved(done),
      problems: [...refusals, ...failures],
      cancelled: orders
        .filter(order => order.status === 'cancelled')
        .map(({ video }) => video.name),
      retryCount: orders.filter(mayRetry).length,
      diskFull: failures.some(({ code }) => code === 'NO_STORAGE'),
    };
  },
);
