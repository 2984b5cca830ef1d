/** What a phone keeps across a restart, kept here across a page reload. */
const STORAGE_KEY = 'larkbell.phone';

export const loadPhoneState = () =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');

export const savePhoneState = ({
  alarmScheduler,
  clock,
  deviceSettings,
  storage,
}) =>
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({
      clockOffsetMs: clock.getNow() - Date.now(),
      timeZoneId: clock.timeZoneId,
      device: { platform: deviceSettings.platform, ...deviceSettings.values },
      scheduler: alarmScheduler.system.state,
      storedValues: Object.fromEntries(storage.values),
    }),
  );

export const clearPhoneState = () => localStorage.removeItem(STORAGE_KEY);
