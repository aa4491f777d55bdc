import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { asFailure } from '../utils/media/failure';
import { failureMessage } from '../utils/text/messages';
import { isSaved, jobSaved } from './history';
import { messageShown } from './message';
import { isFileMissing, refreshOutputs } from './outputs';
import type { DoneJob } from './storage/format';
import type { RootState, Thunk } from './types';

/** The ids of the jobs that are on their way to the gallery or to Files. */
export const savingSlice = createSlice({
  name: 'saving',
  initialState: [] as string[],
  reducers: {
    savingBegan: (ids, { payload }: PayloadAction<string[]>) => [...ids, ...payload],
    savingEnded: (ids, { payload }: PayloadAction<string[]>) =>
      ids.filter(id => !payload.includes(id)),
  },
});

const { savingBegan, savingEnded } = savingSlice.actions;

/** Says what failed, and looks again at the files, in case one is gone. */
const report =
  (sentence: string, error: unknown): Thunk =>
  dispatch => {
    const { code } = asFailure(error);
    const advice = code === 'UNEXPECTED' ? 'Try again.' : failureMessage(code);
    dispatch(messageShown(`${sentence} ${advice}`));
    return dispatch(refreshOutputs());
  };

export const withFiles = (state: RootState, ids: string[]): DoneJob[] =>
  [...new Set(ids)]
    .map(id => state.history[id])
    .filter(job => job?.status === 'done')
    .filter(job => !isFileMissing(state, job));

const saveOne =
  ({ id, container, outputName }: DoneJob): Thunk<'saved' | 'denied' | 'cancelled'> =>
  async (dispatch, getState, { device: { gallery }, flush }) => {
    const toGallery = gallery.takes(container);
    const result = await (toGallery
      ? gallery.save(outputName, getState().prefs.outputFolderName)
      : gallery.saveToFiles(outputName));
    if (result === 'saved') {
      dispatch(jobSaved({ id, toGallery }));
      await flush();
    }
    return result;
  };

/**
 * Saves each job's file once: to the gallery where that takes its format, and else to Files. It
 * passes over rows with no file. A refusal by the user ends it, and a failure does not.
 */
export const saveOutputs =
  (ids: string[]): Thunk<'denied' | undefined> =>
  async (dispatch, getState, { device }) => {
    const { saving } = getState();
    const jobs = withFiles(getState(), ids).filter(
      job => !isSaved(job) && !saving.includes(job.id),
    );
    const mine = jobs.map(job => job.id);
    const errors: unknown[] = [];
    let result;
    dispatch(savingBegan(mine));
    for (const job of jobs) {
      result = await dispatch(saveOne(job)).catch((error: unknown) => errors.push(error));
      if (result === 'denied' || result === 'cancelled') {
        break;
      }
    }
    dispatch(savingEnded(mine));
    if (errors.length > 0) {
      const place = jobs.every(job => device.gallery.takes(job.container))
        ? 'the gallery'
        : 'Files';
      const what = jobs.length === 1 ? `to ${place}` : `${errors.length} of the files`;
      await dispatch(report(`Couldn't save ${what}.`, errors[0]));
    }
    return result === 'denied' ? 'denied' : undefined;
  };

export const openSystemSettings =
  (): Thunk =>
  (dispatch, _, { device }) =>
    device.gallery
      .openSettings()
      .catch(error => dispatch(report("Couldn't open Settings.", error)));

/** One share sheet for the files of these jobs. It passes over rows with no file. */
export const shareOutputs =
  (ids: string[]): Thunk =>
  async (dispatch, getState, { device }) => {
    const names = withFiles(getState(), ids).map(job => job.outputName);
    if (names.length > 0) {
      const sentence = `Couldn't share ${names.length === 1 ? 'it' : 'them'}.`;
      await device.share(names).catch(error => dispatch(report(sentence, error)));
    }
  };
