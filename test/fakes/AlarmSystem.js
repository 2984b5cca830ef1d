import { v4 as createUuid } from 'uuid';
import { MINUTE_MS, OVERDUE_LIMIT_MS } from '../../src/constants/time';
import { resolveLocalTime } from '../../src/domain/localTime';
import { parseOccurrenceKey } from '../../src/domain/recurrence';
import { Emitter } from './Emitter';
import { findSnapshotOccurrence } from './expandSnapshotAlarm';

const NO_OCCURRENCE = { fireAt: null, occurrenceKey: null };

/**
 * The native side behind the fake AlarmScheduler: it rings, snoozes and
 * reschedules from the snapshot with no app running.
 */
export class AlarmSystem {
  emitter = new Emitter();
  /** Every sound that started: `{ alarmId, occurrenceKey, soundUri, at, isSnooze }`. */
  ringHistory = [];
  /** iOS may neither log nor emit `fired`. */
  reportsFiredEvents = true;
  /** Rings start this long after their time; a negative value is early. */
  ringDelayMs = 0;
  isPoweredOn = true;
  cancelTimer = () => {};

  /** `state` is plain JSON, and stands for what survives a restart. */
  constructor(clock, state) {
    this.clock = clock;
    this.state = {
      permission: 'granted',
      snapshot: null,
      entries: {},
      events: [],
      ...state,
    };
    clock.addChangeListener(() => this.reconcile('clockChanged'));
    this.reconcile();
  }

  logEvent(type, fields) {
    const timestamp = this.clock.getNow();
    this.state.events.push({ id: createUuid(), type, timestamp, ...fields });
    this.emitter.emit(type, fields.alarmId);
  }

  logEntryEvent(type, { alarmId, scheduleRevision }, fields) {
    this.logEvent(type, { alarmId, scheduleRevision, ...fields });
  }

  /** A ring can outlive its revision, and its events carry the one that fired. */
  logRingEvent(type, { alarmId, ringRevision }, fields) {
    this.logEvent(type, { alarmId, scheduleRevision: ringRevision, ...fields });
  }

  getEntry(alarm) {
    const { entries } = this.state;
    if (entries[alarm.id]?.scheduleRevision !== alarm.scheduleRevision) {
      entries[alarm.id] = {
        alarmId: alarm.id,
        systemAlarmId: alarm.id,
        scheduleRevision: alarm.scheduleRevision,
        lastFiredKey: null,
        ring: entries[alarm.id]?.ring ?? null,
        ringRevision: entries[alarm.id]?.ringRevision,
        ...NO_OCCURRENCE,
      };
    }
    const { configurationKey } = alarm;
    return Object.assign(entries[alarm.id], { alarm, configurationKey });
  }

  findOccurrence({ alarm, lastFiredKey }, now) {
    return findSnapshotOccurrence(
      { ...alarm, lastFiredKey: lastFiredKey ?? alarm.lastFiredKey },
      now,
      this.clock.getTimeZone(),
    );
  }

  /** The entry's scheduled occurrence in the current zone, if it is now overdue. */
  findOverdueOccurrence(entry) {
    if (!entry.occurrenceKey) {
      return null;
    }
    const { epochDay, ...time } = parseOccurrenceKey(entry.occurrenceKey);
    const fireAt = resolveLocalTime(epochDay, time, this.clock.getTimeZone());
    const occurrence = this.findOccurrence(entry, fireAt - 1);
    return occurrence?.fireAt === fireAt && fireAt <= this.clock.getNow()
      ? occurrence
      : null;
  }

  armEntry(entry, missedReason) {
    const now = this.clock.getNow();
    const overdue = this.findOverdueOccurrence(entry);
    const canRingLate = overdue && now - overdue.fireAt < OVERDUE_LIMIT_MS;
    if (overdue && !canRingLate) {
      const { occurrenceKey } = overdue;
      this.logEntryEvent('missed', entry, {
        occurrenceKey,
        reason: missedReason,
      });
    }
    const next = canRingLate ? overdue : this.findOccurrence(entry, now);
    Object.assign(entry, next ?? NO_OCCURRENCE);
  }

  reconcile(missedReason = 'deviceOff') {
    const { snapshot, permission, entries } = this.state;
    const armedEntries = new Set();
    for (const alarm of snapshot?.alarms ?? []) {
      const entry = this.getEntry(alarm);
      if (alarm.enabled && permission === 'granted') {
        this.armEntry(entry, missedReason);
        armedEntries.add(entry);
      }
    }
    for (const entry of Object.values(entries)) {
      if (!armedEntries.has(entry)) {
        Object.assign(entry, NO_OCCURRENCE);
      }
      if (!entry.fireAt && !entry.ring && !entry.lastFiredKey) {
        delete entries[entry.alarmId];
      }
    }
    this.restartTimer();
  }

  /** The next ring or end of a snooze; `Infinity` when there is none. */
  getNextRingAt() {
    return Math.min(
      ...Object.values(this.state.entries).flatMap(({ fireAt, ring }) => [
        fireAt ?? Infinity,
        ring?.snoozeUntil ?? Infinity,
      ]),
    );
  }

  restartTimer() {
    this.cancelTimer();
    const ringAt = this.getNextRingAt();
    if (this.isPoweredOn && ringAt !== Infinity) {
      this.cancelTimer = this.clock.startTimer(
        () => this.ringDueAlarms(ringAt),
        ringAt + this.ringDelayMs - this.clock.getNow(),
      );
    }
  }

  ringDueAlarms(ringAt) {
    for (const entry of Object.values(this.state.entries)) {
      if (entry.fireAt === ringAt) {
        this.startRing(entry);
      } else if (entry.ring?.snoozeUntil === ringAt) {
        Object.assign(entry.ring, { state: 'ringing', snoozeUntil: null });
        this.playSound(entry);
        if (this.reportsFiredEvents) {
          this.emitter.emit('fired', entry.alarmId);
        }
      }
    }
    this.reconcile();
  }

  startRing(entry) {
    const { occurrenceKey } = entry;
    const firedAt = this.clock.getNow();
    entry.lastFiredKey = occurrenceKey;
    entry.ringRevision = entry.scheduleRevision;
    entry.ring = {
      state: 'ringing',
      occurrenceKey,
      firedAt,
      snoozeCount: 0,
      snoozeUntil: null,
    };
    this.playSound(entry);
    if (this.reportsFiredEvents) {
      this.logEntryEvent('fired', entry, { occurrenceKey });
    }
  }

  playSound({ alarmId, alarm, ring }) {
    this.ringHistory.push({
      alarmId,
      occurrenceKey: ring.occurrenceKey,
      soundUri: alarm.soundUri,
      at: this.clock.getNow(),
      isSnooze: ring.snoozeCount > 0,
    });
  }

  /** Ends the ring or snooze of `alarmId`, logging it as `type`. */
  endRing(alarmId, type = 'stopped', fields = {}) {
    const entry = this.state.entries[alarmId];
    if (entry?.ring) {
      const { occurrenceKey } = entry.ring;
      entry.ring = null;
      this.logRingEvent(type, entry, { occurrenceKey, ...fields });
      this.reconcile();
    }
  }

  snoozeRing(alarmId) {
    const entry = this.state.entries[alarmId];
    if (entry?.ring?.state === 'ringing') {
      const { ring, alarm } = entry;
      ring.state = 'snoozed';
      ring.snoozeCount += 1;
      ring.snoozeUntil = this.clock.getNow() + alarm.snoozeMinutes * MINUTE_MS;
      this.logRingEvent('snoozed', entry, {
        occurrenceKey: ring.occurrenceKey,
      });
      this.reconcile();
    }
  }
}
