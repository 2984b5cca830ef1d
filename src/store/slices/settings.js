import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SNOOZE_MINUTES } from '../../constants/limits';
import { DEFAULT_SOUND_ID } from '../../constants/sounds';
import { allDataDeleted } from '../crossSliceActions';
import { soundDeleted } from './sounds';

export const DEFAULT_SETTINGS = {
  defaultSoundId: DEFAULT_SOUND_ID,
  defaultSnoozeMinutes: DEFAULT_SNOOZE_MINUTES,
  haptics: true,
  gradualVolume: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDataDeleted, () => DEFAULT_SETTINGS)
      .addCase(soundDeleted, (settings, { payload: soundId }) => {
        if (settings.defaultSoundId === soundId) {
          settings.defaultSoundId = DEFAULT_SOUND_ID;
        }
      }),
});

export const { settingsChanged } = settingsSlice.actions;
export default settingsSlice.reducer;
