import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Picked } from '../utils/device/types';
import type { Tool } from '../utils/media/tools/catalogue';
import { describeWaiting } from '../utils/text/reports';
import { messageShown } from './message';
import { openDraft, takesSeveral } from './picking';
import { isRunning } from './queue/queue';
import type { RootState, Step } from './types';

/** What other apps have sent and has no tool yet: one list for each share, oldest first. */
export const sharedSlice = createSlice({
  name: 'shared',
  initialState: [] as Picked[][],
  reducers: {
    sharedArrived: (shares, { payload }: PayloadAction<Picked[]>) => [...shares, payload],
    sharedTaken: ([first = [], ...later], { payload: count }: PayloadAction<number>) =>
      count < first.length ? [first.slice(count), ...later] : later,
    /** The user wants no tool for the share that is on offer. */
    dismissShared: shares => shares.slice(1),
  },
});

const { sharedArrived, sharedTaken } = sharedSlice.actions;
export const { dismissShared } = sharedSlice.actions;

const isBusy = ({ draft, queue }: RootState) =>
  draft.status === 'picking' || draft.status === 'open' || isRunning(queue);

/** The files to ask "Which tool?" about. Null also while they wait for a form or a queue to end. */
export const selectShared = (state: RootState): Picked[] | null =>
  isBusy(state) ? null : (state.shared[0] ?? null);

export const receiveShared =
  (files: Picked[]): Step =>
  (dispatch, getState) => {
    if (files.length > 0) {
      dispatch(sharedArrived(files));
      if (isBusy(getState())) {
        dispatch(messageShown(describeWaiting(getState().shared.flat().length)));
      }
    }
  };

/** Goes on as a pick does. Trim takes the first file, and the others are offered again afterwards. */
export const chooseToolForShared =
  (tool: Tool): Step =>
  (dispatch, getState) => {
    const files = selectShared(getState())?.slice(0, takesSeveral(tool) ? undefined : 1);
    if (files) {
      dispatch(openDraft(tool, files));
      dispatch(sharedTaken(files.length));
    }
  };
