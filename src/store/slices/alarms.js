import { createAction, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SOUND_ID } from '../../constants/sounds';
import { addCollectionCases } from '../crossSliceActions';
import { categoryDeleted } from './categories';
import { soundDeleted } from './sounds';

/** `{ [alarmId]: { fireAt, systemAlarmId } }`; the id is null after a refusal. */
export const schedulesSettled = createAction('sync/schedulesSettled');

const findAlarm = (alarms, id) => alarms.find(alarm => alarm.id === id);

/** A newly pinned alarm goes to the end of the pinned section. */
const getPinOrder = (alarms, { pinned, pinOrder }) =>
  pinned
    ? (pinOrder ??
      Math.max(-1, ...alarms.map(alarm => alarm.pinOrder ?? -1)) + 1)
    : null;

const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: [],
  reducers: {
    /** Adds or replaces each alarm of the payload. */
    alarmsSaved(alarms, { payload: savedAlarms }) {
      for (const alarm of savedAlarms) {
        const index = alarms.findIndex(({ id }) => id === alarm.id);
        const record = { ...alarm, pinOrder: getPinOrder(alarms, alarm) };
        alarms[index === -1 ? alarms.length : index] = record;
      }
    },
    alarmDeleted: (alarms, { payload: alarmId }) =>
      alarms.filter(alarm => alarm.id !== alarmId),
    pinToggled(alarms, { payload: alarmId }) {
      const alarm = findAlarm(alarms, alarmId);
      alarm.pinned = !alarm.pinned;
      alarm.pinOrder = getPinOrder(alarms, alarm);
    },
    /** The payload's alarms share out their positions, so a filtered list can be reordered. */
    pinnedAlarmsReordered(alarms, { payload: alarmIds }) {
      const movedAlarms = alarmIds.map(id => findAlarm(alarms, id));
      const pinOrders = movedAlarms
        .map(alarm => alarm.pinOrder)
        .sort((first, second) => first - second);
      movedAlarms.forEach((alarm, index) => {
        alarm.pinOrder = pinOrders[index];
      });
    },
  },
  extraReducers: builder =>
    addCollectionCases(builder, 'alarms')
      .addCase(schedulesSettled, (alarms, { payload: resultsByAlarmId }) => {
        for (const alarm of alarms) {
          const result = resultsByAlarmId[alarm.id];
          // The alarm may have been edited during a slow call.
          if (result?.fireAt === Date.parse(alarm.nextFireAt)) {
            alarm.systemAlarmId = result.systemAlarmId;
          }
        }
      })
      .addCase(categoryDeleted, (alarms, { payload: categoryId }) => {
        for (const alarm of alarms) {
          if (alarm.categoryId === categoryId) {
            alarm.categoryId = null;
          }
        }
      })
      .addCase(soundDeleted, (alarms, { payload: soundId }) => {
        for (const alarm of alarms) {
          if (alarm.soundId === soundId) {
            alarm.soundId = DEFAULT_SOUND_ID;
          }
        }
      }),
});

export const { alarmsSaved, alarmDeleted, pinToggled, pinnedAlarmsReordered } =
  alarmsSlice.actions;
export default alarmsSlice.reducer;
