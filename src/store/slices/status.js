import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { allDataDeleted } from '../crossSliceActions';

export const INITIAL_STATUS = {
  permission: null,
  ringWarnings: [],
  hasSynced: false,
  hasSchedulerError: false,
  hasStorageError: false,
  hasDamagedData: false,
  isNativeClearPending: false,
  isAppActive: true,
  isReduceMotionEnabled: false,
  isReduceTransparencyEnabled: false,
  is24HourClock: false,
  firstWeekday: 1,
  fontScale: 1,
  timeZoneId: null,
  today: null,
};

/** What the app knows of the device and its services. It is not stored. */
const statusSlice = createSlice({
  name: 'status',
  initialState: INITIAL_STATUS,
  reducers: {
    statusChanged(status, { payload: changes }) {
      for (const [name, value] of Object.entries(changes)) {
        if (!shallowEqual(status[name], value)) {
          status[name] = value;
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, status => {
      status.hasDamagedData = false;
      status.isNativeClearPending = true;
    }),
});

export const { statusChanged } = statusSlice.actions;
export default statusSlice.reducer;
