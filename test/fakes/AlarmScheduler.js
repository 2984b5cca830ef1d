import { v4 as createUuid } from 'uuid';
import { DEFAULT_SNOOZE_MINUTES } from '../../src/constants/limits';
import { createSnapshotAlarm } from '../../src/domain/snapshot';
import { AlarmSystem } from './AlarmSystem';

const cloneJson = value => JSON.parse(JSON.stringify(value));

const createError = (code, methodName) =>
  Object.assign(new Error(`${methodName} rejected with code ${code}`), {
    code,
  });

/** Implements docs/native-interface.md in memory, with controls for tests. */
export class AlarmScheduler {
  /** `{ methodName, args }` for every call, in order. */
  calls = [];
  /** What the user answers to the system prompt. */
  permissionAnswer = 'granted';
  ringWarnings = [];
  /** While true, every call rejects. */
  isUnreachable = false;
  interceptors = new Map();

  constructor(clock, state) {
    this.system = new AlarmSystem(clock, state);
  }

  async runCall(methodName, args, getResult) {
    this.calls.push({ methodName, args });
    const intercept = this.interceptors.get(methodName);
    this.interceptors.delete(methodName);
    await intercept?.();
    if (this.isUnreachable) {
      throw createError('failed', methodName);
    }
    return getResult(this.system.state);
  }

  getPermissionStatus() {
    return this.runCall('getPermissionStatus', [], state => state.permission);
  }

  requestPermission() {
    return this.runCall('requestPermission', [], state => {
      if (state.permission === 'undecided') {
        state.permission = this.permissionAnswer;
      }
      return state.permission;
    });
  }

  getRingWarnings() {
    return this.runCall('getRingWarnings', [], () => this.ringWarnings);
  }

  writeSnapshot(snapshot) {
    return this.runCall('writeSnapshot', [], state => {
      const pendingAlarms = (state.snapshot?.alarms ?? []).filter(
        ({ id }) =>
          state.events.some(
            event => event.type === 'created' && event.alarmId === id,
          ) && !snapshot.alarms.some(alarm => alarm.id === id),
      );
      state.snapshot = cloneJson(snapshot);
      state.snapshot.alarms.push(...pendingAlarms);
    });
  }

  listScheduledAlarms() {
    return this.runCall('listScheduledAlarms', [], state => {
      this.system.reconcile();
      return cloneJson(
        Object.values(state.entries).map(
          ({ alarm, ringRevision, ...entry }) => entry,
        ),
      );
    });
  }

  schedule(alarmId, fireAt, soundUri) {
    return this.runCall('schedule', [alarmId, fireAt, soundUri], state => {
      const alarm = state.snapshot?.alarms.find(({ id }) => id === alarmId);
      if (!alarm || state.permission !== 'granted') {
        throw createError(alarm ? 'permissionDenied' : 'failed', 'schedule');
      }
      const entry = this.system.getEntry(alarm);
      const occurrence = this.system.findOccurrence(entry, fireAt - 1);
      if (occurrence?.fireAt === fireAt) {
        Object.assign(entry, occurrence);
      }
      this.system.reconcile();
      return entry.systemAlarmId;
    });
  }

  cancel(systemAlarmId) {
    return this.runCall('cancel', [systemAlarmId], state => {
      delete state.entries[systemAlarmId];
      this.system.restartTimer();
    });
  }

  stopAlarm(alarmId) {
    return this.runCall('stopAlarm', [alarmId], () => this.stop(alarmId));
  }

  snoozeAlarm(alarmId) {
    return this.runCall('snoozeAlarm', [alarmId], () => this.snooze(alarmId));
  }

  readEvents() {
    return this.runCall('readEvents', [], state => cloneJson(state.events));
  }

  acknowledgeEvents(eventIds) {
    return this.runCall('acknowledgeEvents', [eventIds], state => {
      state.events = state.events.filter(({ id }) => !eventIds.includes(id));
    });
  }

  clearData() {
    return this.runCall('clearData', [], state => {
      Object.assign(state, { snapshot: null, entries: {}, events: [] });
      this.system.restartTimer();
    });
  }

  addListener(eventName, listener) {
    return this.system.emitter.addListener((type, alarmId) => {
      if (type === eventName) {
        listener(alarmId);
      }
    });
  }

  // Controls for tests and the preview.

  /** The user changes the permission in system settings. */
  setPermission(permission) {
    this.system.state.permission = permission;
    this.system.reconcile();
  }

  failNextCall(methodName, code = 'failed') {
    this.interceptors.set(methodName, () => {
      throw createError(code, methodName);
    });
  }

  /** Holds the next `methodName` call until the returned function is called. */
  delayNextCall(methodName) {
    let resumeCall;
    const resumed = new Promise(resolve => (resumeCall = resolve));
    this.interceptors.set(methodName, () => resumed);
    return resumeCall;
  }

  /** Rings the scheduled occurrence of `alarmId` now. */
  fire(alarmId) {
    this.system.startRing(this.system.state.entries[alarmId]);
    this.system.reconcile();
  }

  /** Stop on the lock screen. */
  stop(alarmId) {
    this.system.endRing(alarmId);
  }

  /** Snooze on the lock screen. */
  snooze(alarmId) {
    this.system.snoozeRing(alarmId);
  }

  /** Nobody answers the ring, and the system silences it. */
  timeOut(alarmId) {
    this.system.endRing(alarmId, 'missed', { reason: 'unanswered' });
  }

  setPoweredOn(isPoweredOn) {
    this.system.isPoweredOn = isPoweredOn;
    this.system.reconcile();
  }

  /** The voice shortcut. `fields` has `date` or `weekdays`. Returns the alarm id. */
  createByVoice(fields) {
    const { snapshot } = this.system.state;
    const { date, weekdays } = fields;
    const alarm = {
      ...fields,
      id: createUuid(),
      enabled: true,
      rule: date ? { mode: 'once', date } : { mode: 'weekly', weekdays },
      excludedRanges: [],
      scheduleRevision: 0,
      lastFiredKey: null,
      snoozeEnabled: true,
      snoozeMinutes: DEFAULT_SNOOZE_MINUTES,
    };
    snapshot.alarms.push(
      createSnapshotAlarm(alarm, { soundUri: snapshot.defaultSoundUri }),
    );
    this.system.reconcile();
    this.system.logEvent('created', {
      alarmId: alarm.id,
      scheduleRevision: 0,
      occurrenceKey: null,
      alarm: fields,
    });
    return alarm.id;
  }

  /** `{ [alarmId]: fireAt }` as ISO text, for the regular rings that the system holds. */
  getScheduledTimes() {
    return Object.fromEntries(
      Object.values(this.system.state.entries)
        .filter(entry => entry.fireAt)
        .map(entry => [entry.alarmId, new Date(entry.fireAt).toISOString()]),
    );
  }

  /** The ids of alarms whose ring has `state`: `ringing` or `snoozed`. */
  listAlarmIds(state) {
    return Object.values(this.system.state.entries)
      .filter(entry => entry.ring?.state === state)
      .map(entry => entry.alarmId);
  }

  countCalls(...methodNames) {
    return this.calls.filter(call => methodNames.includes(call.methodName))
      .length;
  }
}
