import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '../utils/media/failure';
import type { Request } from '../utils/media/tools/catalogue';

export interface Running {
  status: 'running';
  fraction: number;
  startedAt: number;
  /** When progress last began from zero. */
  passStartedAt: number;
  remainingMs: number | null;
  /** The system stopped the encoder, and the job began again. */
  restarted: boolean;
  cancelling: boolean;
}

export type Ending =
  { status: 'done' | 'cancelled'; jobId: string } | { status: 'failed'; code: FailureCode };

/** The one job at hand. It is never stored. */
export type LiveJob = { status: 'idle' } | Running | Ending;

/** Before this, start-up is too large a part of the time to judge the pace by. */
const PACE_KNOWN_AFTER_MS = 1000;

export const jobRequested = createAction<Request>('liveJob/requested');

export const liveJobSlice = createSlice({
  name: 'liveJob',
  initialState: { status: 'idle' } as LiveJob,
  reducers: {
    jobBegan: (_, { payload: at }: PayloadAction<number>): LiveJob => ({
      status: 'running',
      fraction: 0,
      startedAt: at,
      passStartedAt: at,
      remainingMs: null,
      restarted: false,
      cancelling: false,
    }),
    jobProgressed(job, { payload }: PayloadAction<{ fraction: number; at: number }>) {
      if (job.status === 'running') {
        const { fraction, at } = payload;
        job.fraction = fraction;
        job.passStartedAt = fraction === 0 ? at : job.passStartedAt;
        const spentMs = at - job.passStartedAt;
        job.remainingMs = spentMs < PACE_KNOWN_AFTER_MS ? null : spentMs / fraction - spentMs;
      }
    },
    jobRestarted(job) {
      if (job.status === 'running') {
        job.restarted = true;
      }
    },
    cancelRequested(job) {
      if (job.status === 'running') {
        job.cancelling = true;
      }
    },
    jobEnded: (_, { payload }: PayloadAction<Ending>) => payload,
  },
});

export const { jobBegan, jobProgressed, jobRestarted, cancelRequested, jobEnded } =
  liveJobSlice.actions;
