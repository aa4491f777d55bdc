import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { asFailure } from '../utils/media/failure';
import type { DoneJob } from './format';
import { jobSavedToGallery } from './history';
import { messageShown } from './message';
import { refreshOutputs } from './outputs';
import type { Thunk } from './types';

/** The ids of the jobs that are on their way to the gallery. */
export const savingSlice = createSlice({
  name: 'saving',
  initialState: [] as string[],
  reducers: {
    savingBegan: (ids, { payload }: PayloadAction<string>) => [...ids, payload],
    savingEnded: (ids, { payload }: PayloadAction<string>) => ids.filter(id => id !== payload),
  },
});

const { savingBegan, savingEnded } = savingSlice.actions;

/** Says what failed, and looks again at the files, in case this one is gone. */
const report =
  (sentence: string, error: unknown): Thunk =>
  dispatch => {
    const { code, message } = asFailure(error);
    dispatch(messageShown(`${sentence} ${code === 'UNEXPECTED' ? 'Try again.' : message}`));
    return dispatch(refreshOutputs());
  };

export const saveToGallery =
  (id: string): Thunk<'denied' | undefined> =>
  async (dispatch, getState, { device, flush }) => {
    const { history, saving, prefs } = getState();
    const job = history[id];
    if (job?.status !== 'done' || job.savedToGallery || saving.includes(id)) {
      return;
    }
    dispatch(savingBegan(id));
    try {
      if ((await device.gallery.save(job.outputName, prefs.outputFolderName)) === 'denied') {
        return 'denied';
      }
      dispatch(jobSavedToGallery(id));
      await flush();
    } catch (error) {
      await dispatch(report("Couldn't save to the gallery.", error));
    } finally {
      dispatch(savingEnded(id));
    }
  };

export const openSystemSettings =
  (): Thunk =>
  (dispatch, _, { device }) =>
    device.gallery
      .openSettings()
      .catch(error => dispatch(report("Couldn't open Settings.", error)));

export const shareOutput =
  (job: DoneJob): Thunk =>
  (dispatch, _, { device }) =>
    device.share(job.outputName).catch(error => dispatch(report("Couldn't share it.", error)));
