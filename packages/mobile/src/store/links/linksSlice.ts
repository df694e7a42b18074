// The link to open once the user is signed in. It is stored, so that it survives sign-up.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const linksSlice = createSlice({
  name: 'links',
  initialState: { pendingUrl: null as string | null },
  reducers: {
    linkReceived(state, action: PayloadAction<string>) {
      state.pendingUrl = action.payload;
    },
    linkOpened(state) {
      state.pendingUrl = null;
    },
  },
});

export const linksReducer = linksSlice.reducer;
export const { linkReceived, linkOpened } = linksSlice.actions;
