/* global window */
import { toStoredValues } from '../test/fakes/Storage';
import { clearPhoneState, savePhoneState } from './phoneState';
import { createSampleAlarms } from './sampleAlarms';

/** What the panel and the browser tests can do to the stand-in phone. */
export const createPreviewControls = services => {
  const { alarmScheduler, appLifecycle, clock, deviceSettings, storage } =
    services;
  const saveState = () => savePhoneState(services);
  window.addEventListener('pagehide', saveState);

  const setters = {
    permission: value => {
      const [permission, answer = 'granted'] = value.split('-');
      alarmScheduler.permissionAnswer = answer;
      alarmScheduler.setPermission(permission);
      // As when the user comes back from system settings.
      appLifecycle.setActive(true);
    },
    timeZoneId: value => clock.setTimeZone(value),
    hourCycle: value =>
      deviceSettings.setValues({ is24HourClock: value === '24' }),
  };

  const getPermissionSetting = () => {
    const { permission } = alarmScheduler.system.state;
    return permission === 'undecided' &&
      alarmScheduler.permissionAnswer === 'denied'
      ? 'undecided-denied'
      : permission;
  };

  return {
    services,
    getSettings: () => ({
      permission: getPermissionSetting(),
      timeZoneId: clock.timeZoneId,
      hourCycle: deviceSettings.values.is24HourClock ? '24' : '12',
    }),
    setSetting: (name, value) => setters[name](value),
    failNextSchedule: () => alarmScheduler.failNextCall('schedule'),
    jumpToNextRing: () => {
      const ringAt = alarmScheduler.system.getNextRingAt();
      if (ringAt !== Infinity) {
        clock.runTimersUntil(ringAt);
      }
    },
    loadSampleAlarms: () => {
      const alarms = createSampleAlarms(clock.getNow(), clock.getTimeZone());
      storage.values = new Map(Object.entries(toStoredValues({ alarms })));
      alarmScheduler.system.state.permission = 'granted';
      window.location.reload();
    },
    reset: () => {
      window.removeEventListener('pagehide', saveState);
      clearPhoneState();
      window.location.reload();
    },
  };
};
