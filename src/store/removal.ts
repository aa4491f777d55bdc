import type { Job } from './format';
import { jobsRemoved, selectJobs } from './history';
import { messageShown } from './message';
import { refreshOutputs, selectUnlisted } from './outputs';
import type { Thunk } from './types';

/** Takes rows off the list. Their files stay. */
export const removeFromList =
  (jobs: Job[]): Thunk =>
  async (dispatch, getState, { device, flush }) => {
    const ids = jobs.filter(job => job.status !== 'running').map(job => job.id);
    dispatch(jobsRemoved(ids));
    await flush();
    // After a failed write the rows come back at the next launch, and need their pictures.
    if (!getState().health.writeFailure) {
      for (const id of ids) {
        await Promise.allSettled([device.files.removeThumbnail(id)]);
      }
    }
  };

export const clearHistory = (): Thunk => (dispatch, getState) =>
  dispatch(removeFromList(selectJobs(getState())));

const deleteFiles =
  (names: string[]): Thunk<boolean> =>
  async (dispatch, _, { device }) => {
    try {
      for (const name of names) {
        await device.files.removeOutput(name);
      }
      return true;
    } catch {
      dispatch(messageShown("Couldn't delete the file. Try again."));
      return false;
    } finally {
      dispatch(refreshOutputs());
    }
  };

/** The row stays if its file does. */
export const deleteWithFile =
  (job: Job): Thunk =>
  async dispatch => {
    if (await dispatch(deleteFiles([job.outputName]))) {
      await dispatch(removeFromList([job]));
    }
  };

/** Spares a file that storage still names: in a damaged entry, say, or one from another tab. */
export const freeUnlisted =
  (): Thunk =>
  async (dispatch, getState, { device }) => {
    const names = selectUnlisted(getState())?.names ?? [];
    const entries = await device.storage.readAll().catch(() => null);
    const stored = Object.values(entries ?? {}).join();
    const free = entries ? names.filter(name => !stored.includes(JSON.stringify(name))) : [];
    if ((await dispatch(deleteFiles(free))) && free.length < names.length) {
      dispatch(
        messageShown("Some files were kept: they may belong to rows that can't be shown now."),
      );
    }
  };
