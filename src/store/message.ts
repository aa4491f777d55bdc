import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A passing sentence at the foot of the screen. */
export const messageSlice = createSlice({
  name: 'message',
  initialState: null as string | null,
  reducers: {
    messageShown: (_, { payload }: PayloadAction<string>) => payload,
    messageDismissed: () => null,
  },
});

export const { messageShown, messageDismissed } = messageSlice.actions;
