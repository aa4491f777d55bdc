import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedVideo, PickOrigin } from '../utils/device/types';
import { asFailure, type FailureCode } from '../utils/media/failure';
import type { SourceMedia } from '../utils/media/source/facts';
import type { Thunk } from './types';

/** The video that the user has picked. */
export type Draft =
  | { status: 'none' | 'picking' | 'reading' }
  | { status: 'refused'; code: FailureCode; name: string | null }
  | { status: 'ready'; video: PickedVideo; source: SourceMedia; posterUrl: string | null };

export const draftSlice = createSlice({
  name: 'draft',
  initialState: { status: 'none' } as Draft,
  reducers: {
    draftChanged: (_, { payload }: PayloadAction<Draft>) => payload,
    posterMade(draft, { payload }: PayloadAction<{ uri: string; posterUrl: string }>) {
      if (draft.status === 'ready' && draft.video.uri === payload.uri) {
        draft.posterUrl = payload.posterUrl;
      }
    },
  },
});

const { draftChanged, posterMade } = draftSlice.actions;

const showPoster =
  (video: PickedVideo, source: SourceMedia): Thunk =>
  async (dispatch, _, { device }) => {
    // The screens do without a poster.
    const posterUrl = await device.media.poster(video, source).catch(() => null);
    if (posterUrl) {
      dispatch(posterMade({ uri: video.uri, posterUrl }));
    }
  };

/** Resolves with whether a video is now ready to be worked on. */
export const pickVideo =
  (origin: PickOrigin): Thunk<boolean> =>
  async (dispatch, getState, { device }) => {
    const { draft } = getState();
    if (draft.status === 'picking' || draft.status === 'reading') {
      return false;
    }
    if (draft.status === 'ready') {
      dispatch(closeDraft(draft.video.uri));
    }
    dispatch(draftChanged({ status: 'picking' }));
    let video: PickedVideo | null = null;
    try {
      video = await device.picker.pick(origin, () => dispatch(draftChanged({ status: 'reading' })));
      if (!video) {
        dispatch(draftChanged({ status: 'none' }));
        return false;
      }
      const source = await device.media.inspect(video);
      dispatch(draftChanged({ status: 'ready', video, source, posterUrl: null }));
      dispatch(showPoster(video, source));
      return true;
    } catch (error) {
      const { code } = asFailure(error);
      dispatch(draftChanged({ status: 'refused', code, name: video?.name ?? null }));
      await Promise.allSettled([video && device.picker.release(video)]);
      return false;
    }
  };

/** A screen may close late, after the next pick, so it names the video that it is done with. */
export const closeDraft =
  (uri: string | undefined): Thunk =>
  async (dispatch, getState, { device }) => {
    const { draft, liveJob } = getState();
    if (draft.status === 'ready' && draft.video.uri === uri && liveJob.status !== 'running') {
      dispatch(draftChanged({ status: 'none' }));
      // A copy that cannot be removed now goes at the next launch.
      await Promise.allSettled([device.picker.release(draft.video)]);
    }
  };
