import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from '../crossSliceActions';

/** Imported sounds only; the built-in ones are constants. */
const soundsSlice = createSlice({
  name: 'sounds',
  initialState: [],
  reducers: {
    soundAdded(sounds, { payload: sound }) {
      sounds.push(sound);
    },
    soundRenamed(sounds, { payload: { soundId, name } }) {
      sounds.find(sound => sound.id === soundId).name = name;
    },
    soundDeleted: (sounds, { payload: soundId }) =>
      sounds.filter(sound => sound.id !== soundId),
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => []),
});

export const { soundAdded, soundRenamed, soundDeleted } = soundsSlice.actions;
export default soundsSlice.reducer;
