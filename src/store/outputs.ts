import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { jobsRecorded, ownsFile, selectJobs } from './history';
import type { Job } from './storage/format';
import type { RootState, Thunk } from './types';

/** The size of each file in the outputs folder, by name. Null until it has been listed. */
export const outputsSlice = createSlice({
  name: 'outputs',
  initialState: null as Record<string, number> | null,
  reducers: {
    outputsListed: (_, { payload }: PayloadAction<Record<string, number>>) => payload,
  },
  extraReducers: builder =>
    builder.addCase(jobsRecorded, (sizes, { payload: jobs }) => {
      for (const job of jobs) {
        if (sizes && job.status === 'done') {
          sizes[job.outputName] = job.outputSizeBytes;
        }
      }
    }),
});

export const { outputsListed } = outputsSlice.actions;

export const refreshOutputs =
  (): Thunk =>
  async (dispatch, getState, { device }) => {
    const { history } = getState();
    // A listing that failed says nothing about the files, so the last one stands.
    const sizes = await device.files.listOutputs().catch(() => null);
    if (sizes && getState().history === history) {
      dispatch(outputsListed(sizes));
    } else if (sizes) {
      // A job may have ended since the folder was read.
      await dispatch(refreshOutputs());
    }
  };

/** Deleted or emptied outside the app. */
export const isFileMissing = (state: RootState, job: Job): boolean =>
  job.status === 'done' && state.outputs !== null && !state.outputs[job.outputName];

/** The files that no row lists. Null when history could not be read, and any might be listed. */
export const selectUnlisted = createSelector(
  [selectJobs, (state: RootState) => state.outputs, (state: RootState) => state.health.readFailed],
  (jobs, sizes, readFailed) => {
    if (readFailed || !sizes) {
      return null;
    }
    const listed = new Set(jobs.filter(ownsFile).map(job => job.outputName));
    const unlisted = Object.entries(sizes).filter(([name]) => !listed.has(name));
    return {
      names: unlisted.map(([name]) => name),
      bytes: unlisted.reduce((sum, [, size]) => sum + size, 0),
    };
  },
);
