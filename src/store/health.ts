import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '../utils/media/failure';
import type { Thunk } from './types';

export interface Health {
  /** History has been read, and what the last run left has been cleared up. */
  launched: boolean;
  /** History could not be read, so an empty list says nothing about what is stored. */
  readFailed: boolean;
  /** `discardDamaged` clears both. */
  damagedJobs: number;
  damagedPrefs: boolean;
  writeFailure: FailureCode | null;
}

const initialState: Health = {
  launched: false,
  readFailed: false,
  damagedJobs: 0,
  damagedPrefs: false,
  writeFailure: null,
};

/** How storage is doing, so that the screens can tell the user. */
export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthChanged(health, { payload }: PayloadAction<Partial<Health>>) {
      Object.assign(health, payload);
    },
  },
});

export const { healthChanged } = healthSlice.actions;

export const retryWrite =
  (): Thunk =>
  (_dispatch, _getState, { flush }) =>
    flush();
