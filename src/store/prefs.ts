import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Prefs } from './format';
import type { Thunk } from './types';

const defaults: Prefs = {
  defaultPreset: 'balanced',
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

export const changePrefs =
  (changes: Partial<Prefs>): Thunk =>
  (dispatch, _, { flush }) => {
    dispatch(prefsSlice.actions.prefsChanged(changes));
    return flush();
  };
