import { MINUTE_MS } from '../../constants/time';
import { toIsoInstant } from '../../domain/alarm';
import { createSchedulerCaller } from '../callScheduler';
import { selectAlarm } from '../selectors';
import { ringSnoozed, ringStopped } from '../slices/ringEvents';
import { syncAlarms } from '../syncAlarms';

/** Ends a ring or snooze without waiting behind a slow sync. */
export const stopRing =
  alarmId =>
  (dispatch, getState, { alarmScheduler }) => {
    // If this call fails, the sync that `ringStopped` starts repeats it.
    alarmScheduler.stopAlarm(alarmId).catch(() => {});
    dispatch(ringStopped(alarmId));
  };

/** Resolves with whether the system accepted the snooze. */
export const snoozeRing = alarmId => async (dispatch, getState, services) => {
  const { snoozeMinutes } = selectAlarm(getState(), alarmId);
  const call = createSchedulerCaller(services, () => dispatch(syncAlarms()));
  try {
    await call('snoozeAlarm', alarmId);
  } catch {
    return false;
  }
  const snoozeUntil = services.clock.getNow() + snoozeMinutes * MINUTE_MS;
  dispatch(ringSnoozed({ alarmId, snoozeUntil: toIsoInstant(snoozeUntil) }));
  return true;
};
