import { addNativeListener, nativeModule } from './nativeModule';

export const alarmScheduler = {
  getPermissionStatus: () => nativeModule.getPermissionStatus(),
  requestPermission: () => nativeModule.requestPermission(),
  getRingWarnings: () => nativeModule.getRingWarnings(),
  writeSnapshot: snapshot =>
    nativeModule.writeSnapshot(JSON.stringify(snapshot)),
  listScheduledAlarms: async () =>
    JSON.parse(await nativeModule.listScheduledAlarms()),
  schedule: (alarmId, fireAt, soundUri) =>
    nativeModule.schedule(alarmId, fireAt, soundUri),
  cancel: systemAlarmId => nativeModule.cancel(systemAlarmId),
  stopAlarm: alarmId => nativeModule.stopAlarm(alarmId),
  snoozeAlarm: alarmId => nativeModule.snoozeAlarm(alarmId),
  readEvents: async () => JSON.parse(await nativeModule.readEvents()),
  acknowledgeEvents: eventIds => nativeModule.acknowledgeEvents(eventIds),
  clearData: () => nativeModule.clearData(),
  addListener: addNativeListener,
};
