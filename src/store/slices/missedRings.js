import { createSlice } from '@reduxjs/toolkit';
import { addCollectionCases } from '../crossSliceActions';

const missedRingsSlice = createSlice({
  name: 'missedRings',
  initialState: [],
  reducers: {
    missedRingsDismissed: () => [],
  },
  extraReducers: builder => addCollectionCases(builder, 'missedRings'),
});

export const { missedRingsDismissed } = missedRingsSlice.actions;
export default missedRingsSlice.reducer;
