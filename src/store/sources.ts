/** No screen owns a file. A source is held for as long as the state names it, and released then. */
import { createAction, createSelector } from '@reduxjs/toolkit';
import { take } from 'typed-redux-saga';
import type { Picked, PickedVideo } from '../utils/device/types';
import { currentState } from './effects';
import type { RootState, Services } from './types';

/** What a picker handed over. The files that the state has not taken by now are released. */
export const pickEnded = createAction<Picked[]>('sources/pickEnded');

/** By identity: a file that is chosen twice is released twice, and the device counts. */
const videosAmong = (files: Picked[]): Set<PickedVideo> =>
  new Set(files.filter(file => 'uri' in file));

const selectHeld = createSelector(
  [
    (state: RootState) => state.draft,
    (state: RootState) => state.shared,
    (state: RootState) => state.queue?.orders,
  ],
  (draft, shared, orders) =>
    videosAmong([
      ...(draft.status === 'open' ? draft.items : []).map(item =>
        item.status === 'refused' ? item : item.video,
      ),
      ...shared.flat(),
      ...(orders ?? []).map(order => order.video),
    ]),
);

export function* releaseSaga({ device }: Services) {
  let held = new Set<PickedVideo>();
  for (;;) {
    const action = yield* take('*');
    const before = pickEnded.match(action) ? videosAmong([...held, ...action.payload]) : held;
    const needed = selectHeld(yield* currentState());
    if (needed !== before) {
      const unneeded = [...before].filter(video => !needed.has(video));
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
