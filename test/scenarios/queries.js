import { screen } from '@testing-library/react-native';
import { createUuid } from '../createAlarm';
import { press } from '../renderApp';

export const ALARM_ID = createUuid(1);

export const queryStopButton = () =>
  screen.queryByRole('button', { name: 'Stop' });

export const getBanner = () => screen.getByHintText(/^Opens the alarm due in/);

const toSwitchName = label => new RegExp(`, ${label}$`);

export const getSwitch = label =>
  screen.getByRole('switch', { name: toSwitchName(label) });

export const toggleAlarm = label => press(toSwitchName(label), 'switch');

/** When each sound started, as `2024-05-14T05:00Z`. */
export const listRingTimes = ({ alarmScheduler }) =>
  alarmScheduler.system.ringHistory.map(
    ({ at }) => `${new Date(at).toISOString().slice(0, 16)}Z`,
  );

/** The instants that the system holds, in the same format. */
export const listScheduledTimes = ({ alarmScheduler }) =>
  Object.values(alarmScheduler.getScheduledTimes())
    .map(isoInstant => `${isoInstant.slice(0, 16)}Z`)
    .sort();
