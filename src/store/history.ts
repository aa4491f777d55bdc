import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { savedBytes } from '../utils/text/savings';
import type { DoneJob, Job, QueuedJob, RunningJob } from './storage/format';

export const historySlice = createSlice({
  name: 'history',
  initialState: {} as Record<string, Job>,
  reducers: {
    jobsRecorded(history, { payload: jobs }: PayloadAction<Job[]>) {
      jobs.forEach(job => (history[job.id] = job));
    },
    jobSaved(history, { payload }: PayloadAction<{ id: string; toGallery: boolean }>) {
      const job = history[payload.id];
      if (job?.status === 'done') {
        job[payload.toGallery ? 'savedToGallery' : 'savedToFiles'] = true;
      }
    },
    jobsRemoved(history, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete history[id]);
    },
  },
});

export const { jobsRecorded, jobSaved, jobsRemoved } = historySlice.actions;

/** Its row cannot be removed yet. */
export const isUnderWay = (job: Job): job is QueuedJob | RunningJob =>
  job.status === 'queued' || job.status === 'running';

/** It has an output and a thumbnail, or may have them at any moment. */
export const ownsFile = (job: Job): job is RunningJob | DoneJob =>
  job.status === 'running' || job.status === 'done';

/** False means that the app's file is the only copy that it knows of. */
export const isSaved = (job: DoneJob): boolean => job.savedToGallery || job.savedToFiles;

export const totalSaved = (jobs: DoneJob[]): number =>
  jobs.reduce((sum, job) => sum + savedBytes(job.sourceSizeBytes, job.outputSizeBytes), 0);

/** Newest first. */
export const selectJobs = createSelector([historySlice.selectSlice], history =>
  Object.values(history).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

/** What "Videos" counts. */
export const selectDoneJobs = createSelector([selectJobs], jobs =>
  jobs.filter(job => job.status === 'done'),
);

export const selectTotalSaved = createSelector([selectDoneJobs], totalSaved);
