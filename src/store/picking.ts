import uuid from 'react-native-uuid';
import { MAX_VIDEOS, type Picked, type PickOrigin } from '../utils/device/types';
import { asFailure, type FailureCode } from '../utils/media/failure';
import type { Tool } from '../utils/media/tools/catalogue';
import { draftChanged, isReady, itemOf, keyframesRead, selectReadingFor, type Item } from './draft';
import { dismissQueue, isRunning } from './queue/queue';
import { pickEnded, selectSourceClip } from './sources';
import type { Step, Thunk } from './types';

export const takesSeveral = (tool: Tool): boolean => tool !== 'trim';

const refused = (code: FailureCode) =>
  draftChanged({ status: 'refused', code, name: null, others: [] });

/** Gives files to a tool. They are read in the background, one after another. */
export const openDraft =
  (tool: Tool, picked: Picked[]): Step =>
  dispatch => {
    if (picked.length > MAX_VIDEOS) {
      dispatch(refused('TOO_MANY'));
    } else {
      const items = picked.map(itemOf);
      dispatch(draftChanged({ status: 'open', id: uuid.v4(), tool, items, request: null }));
    }
    dispatch(dismissQueue());
  };

/** Opens the picker. `selectReadingFor` and then `selectOpenDraft` tell what follows. */
export const pickVideos =
  (tool: Tool, origin: PickOrigin): Thunk =>
  async (dispatch, getState, { device }) => {
    if (getState().draft.status === 'picking' || isRunning(getState().queue)) {
      return;
    }
    const picking = { status: 'picking', id: uuid.v4(), tool, chosen: false } as const;
    const stillWanted = () => {
      const { draft } = getState();
      return draft.status === 'picking' && draft.id === picking.id;
    };
    dispatch(draftChanged(picking));
    try {
      const picked = await device.picker.pick(
        { origin, several: takesSeveral(tool), sound: tool === 'audio' },
        () => stillWanted() && dispatch(draftChanged({ ...picking, chosen: true })),
      );
      if (stillWanted() && picked.length > 0) {
        dispatch(openDraft(tool, picked));
      } else if (stillWanted()) {
        dispatch(draftChanged({ status: 'none' }));
      }
      dispatch(pickEnded(picked));
    } catch (error) {
      if (stillWanted()) {
        dispatch(refused(asFailure(error).code));
      }
    }
  };

/** Gives up the wait for a pick. A form that has opened meanwhile stays. */
export const cancelReading = (): Step => (dispatch, getState) => {
  if (selectReadingFor(getState())) {
    dispatch(draftChanged({ status: 'none' }));
  }
};

/** "Try other settings": a new draft with a job's video and request, while `selectSourceClip` has it. */
export const reopen =
  (jobId: string): Step =>
  (dispatch, getState) => {
    const clip = selectSourceClip(getState(), jobId);
    const request = getState().history[jobId]?.request;
    if (clip && request && !isRunning(getState().queue)) {
      const items: Item[] = [{ status: 'ready', name: clip.video.name, ...clip }];
      dispatch(draftChanged({ status: 'open', id: uuid.v4(), tool: request.tool, items, request }));
    }
  };

/** Adds the keyframes near a time to a ready item's facts. Never rejects: without them a cut is encoded. */
export const loadKeyframes =
  (uri: string, nearMs: number, signal = new AbortController().signal): Thunk =>
  async (dispatch, getState, { device }) => {
    const { draft } = getState();
    const items = draft.status === 'open' ? draft.items.filter(isReady) : [];
    const item = items.find(({ video }) => video.uri === uri);
    const keyframesMs = await (item &&
      device.media.keyframes(item.video, item.source, nearMs, signal).catch(() => null));
    if (keyframesMs) {
      dispatch(keyframesRead({ uri, keyframesMs }));
    }
  };
