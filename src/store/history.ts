import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { savedBytes } from '../utils/text/savings';
import type { Job } from './format';

export const historySlice = createSlice({
  name: 'history',
  initialState: {} as Record<string, Job>,
  reducers: {
    jobRecorded(history, { payload: job }: PayloadAction<Job>) {
      history[job.id] = job;
    },
    jobSavedToGallery(history, { payload: id }: PayloadAction<string>) {
      const job = history[id];
      if (job?.status === 'done') {
        job.savedToGallery = true;
      }
    },
    jobsRemoved(history, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete history[id]);
    },
  },
});

export const { jobRecorded, jobSavedToGallery, jobsRemoved } = historySlice.actions;

/** Newest first. */
export const selectJobs = createSelector([historySlice.selectSlice], history =>
  Object.values(history).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

export const selectTotalSaved = createSelector([selectJobs], jobs =>
  jobs
    .filter(job => job.status === 'done')
    .reduce((sum, job) => sum + savedBytes(job.sourceSizeBytes, job.outputSizeBytes), 0),
);
