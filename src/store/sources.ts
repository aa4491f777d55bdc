/** No screen owns a file. A source is held for as long as the state names it, and released then. */
import { createAction, createSelector } from '@reduxjs/toolkit';
import { take } from 'typed-redux-saga';
import type { Picked, PickedVideo } from '../utils/device/types';
import { currentState } from './effects';
import type { RootState, Services } from './types';

/** What a picker handed over. The files that the state has not taken by now are released. */
export const pickEnded = createAction<Picked[]>('sources/pickEnded');

/** By address, since one file may be chosen again while it is held, and access to it is given once. */
const byUri = (files: Picked[]): Map<string, PickedVideo> =>
  new Map(files.flatMap(file => ('code' in file ? [] : [[file.uri, file]])));

const selectHeld = createSelector(
  [
    (state: RootState) => state.draft,
    (state: RootState) => state.shared,
    (state: RootState) => state.queue?.orders,
  ],
  (draft, shared, orders) =>
    byUri([
      ...(draft.status === 'open' ? draft.items : []).map(item =>
        item.status === 'refused' ? item : item.video,
      ),
      ...shared.flat(),
      ...(orders ?? []).map(order => order.video),
    ]),
);

export function* releaseSaga({ device }: Services) {
  let held = new Map<string, PickedVideo>();
  for (;;) {
    const action = yield* take('*');
    const before = pickEnded.match(action) ? byUri([...held.values(), ...action.payload]) : held;
    const needed = selectHeld(yield* currentState());
    if (needed !== before) {
      const unneeded = [...before.values()].filter(video => !needed.has(video.uri));
      // A copy that cannot be removed now goes at the next launch.
      Promise.allSettled(unneeded.map(video => device.picker.release(video)));
    }
    held = needed;
  }
}

/** A job's source, for Compare and "Try other settings". It is at hand until its queue is dismissed. */
export const selectSourceClip = createSelector(
  [(state: RootState, jobId: string) => state.queue?.orders.find(order => order.id === jobId)],
  order => (order?.source ? { video: order.video, source: order.source } : null),
);
