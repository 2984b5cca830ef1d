import { createSlice } from '@reduxjs/toolkit';
import { addCollectionCases } from '../crossSliceActions';
import { alarmDeleted } from './alarms';

const findRing = (ringEvents, alarmId) =>
  ringEvents.find(ring => ring.alarmId === alarmId);

/** One RingEvent for each alarm that the system is ringing or snoozing. */
const ringEventsSlice = createSlice({
  name: 'ringEvents',
  initialState: [],
  reducers: {
    /** Every sync asks the system to end a `stopped` ring until it has. */
    ringStopped(ringEvents, { payload: alarmId }) {
      const ring = findRing(ringEvents, alarmId);
      if (ring) {
        ring.state = 'stopped';
      }
    },
    ringSnoozed(ringEvents, { payload: { alarmId, snoozeUntil } }) {
      const ring = findRing(ringEvents, alarmId);
      if (ring?.state === 'ringing') {
        ring.state = 'snoozed';
        ring.snoozeCount += 1;
        ring.snoozeUntil = snoozeUntil;
      }
    },
  },
  extraReducers: builder =>
    addCollectionCases(builder, 'ringEvents').addCase(
      alarmDeleted,
      (ringEvents, { payload: alarmId }) =>
        ringEvents.filter(ring => ring.alarmId !== alarmId),
    ),
});

export const { ringStopped, ringSnoozed } = ringEventsSlice.actions;
export default ringEventsSlice.reducer;
