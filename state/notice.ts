import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const noticeSlice = createSlice({
  name: 'notice',
  // An object, so that the same words shown again count as a new notice.
  initialState: null as { text: string } | null,
  reducers: {
    noticeShown: (_, { payload: text }: PayloadAction<string>) => ({ text }),
    noticeHidden: () => null,
  },
});

export const { noticeShown, noticeHidden } = noticeSlice.actions;
