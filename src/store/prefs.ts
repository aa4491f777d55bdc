import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_LIMIT_BYTES } from '../utils/media/tools/compress';
import type { Prefs } from './storage/format';
import type { Thunk } from './types';

const defaults: Prefs = {
  defaultPreset: 'balanced',
  limitBytes: DEFAULT_LIMIT_BYTES,
  keepNamePrefix: true,
  outputFolderName: 'Compressed',
};

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: defaults,
  reducers: {
    prefsChanged(prefs, { payload }: PayloadAction<Partial<Prefs>>) {
      Object.assign(prefs, payload);
    },
  },
});

export const { prefsChanged } = prefsSlice.actions;

export const changePrefs =
  (changes: Partial<Prefs>): Thunk =>
  (dispatch, _, { flush }) => {
    dispatch(prefsChanged(changes));
    return flush();
  };
