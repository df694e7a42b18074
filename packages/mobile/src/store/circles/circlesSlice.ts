// The user's choices in the Family tab.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface CirclesState {
  selectedCircleId: string | null;
  isPhoneSuggestionDismissed: boolean;
}

const initialState: CirclesState = {
  selectedCircleId: null,
  isPhoneSuggestionDismissed: false,
};

const circlesSlice = createSlice({
  name: 'circles',
  initialState,
  reducers: {
    circleSelected(state, action: PayloadAction<string>) {
      state.selectedCircleId = action.payload;
    },
    phoneSuggestionDismissed(state) {
      state.isPhoneSuggestionDismissed = true;
    },
  },
});

export const circlesReducer = circlesSlice.reducer;
export const { circleSelected, phoneSuggestionDismissed } =
  circlesSlice.actions;
