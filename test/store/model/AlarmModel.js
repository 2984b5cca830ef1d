import { MINUTE_MS } from '../../../src/constants/time';
import {
  findExpectedOccurrence,
  findInstant,
  readLocalDate,
  shiftDate,
} from '../../recurrenceOracle';

const LATE_RING_LIMIT_MS = 10 * MINUTE_MS;

/**
 * What the user expects of one alarm. `ring` is `null`, or has the
 * `occurrenceKey` that started to sound `at`, and `snoozeUntil` while snoozed.
 */
export class AlarmModel {
  /** The user's choice. A one-time alarm stays on until it rings. */
  isOn = true;
  excludedRanges = [];
  lastFiredKey = null;
  ring = null;

  constructor(id, fields, clock) {
    Object.assign(this, fields, { id, clock });
  }

  findNext(now = this.clock.getNow()) {
    return this.isOn
      ? findExpectedOccurrence(this, now, this.clock.timeZoneId)
      : null;
  }

  /** A new time or rule. It ends skips, and a pause if the alarm no longer repeats. */
  reschedule(schedule) {
    Object.assign(this, schedule, { isOn: true, lastFiredKey: null });
    this.excludedRanges = this.excludedRanges.filter(
      range => range.kind === 'pause' && this.rule.mode !== 'once',
    );
    this.ring = null;
  }

  switchOn() {
    Object.assign(this, { isOn: true, lastFiredKey: null });
    const today = readLocalDate(this.clock.getNow(), this.clock.timeZoneId);
    for (let dayCount = 0; !this.findNext(); dayCount++) {
      this.rule = { mode: 'once', date: shiftDate(today, dayCount) };
    }
  }

  switchOff() {
    Object.assign(this, { isOn: false, ring: null });
  }

  /** Adding a range forgets those that ended before today. */
  exclude(range) {
    const today = readLocalDate(this.clock.getNow(), this.clock.timeZoneId);
    this.excludedRanges = [
      ...this.excludedRanges.filter(({ endDate }) => endDate >= today),
      range,
    ];
  }

  snooze() {
    this.ring.snoozeUntil =
      this.clock.getNow() + this.snoozeMinutes * MINUTE_MS;
  }

  startRing(occurrenceKey, at) {
    this.ring = { occurrenceKey, at };
    this.lastFiredKey = occurrenceKey;
    this.isOn = this.rule.mode !== 'once';
    return { alarmId: this.id, occurrenceKey, at, isSnooze: false };
  }

  /** The sounds that start from now to `endAt`. A ring replaces a snooze. */
  ringUntil(endAt, hasPermission) {
    const sounds = [];
    let next = hasPermission ? this.findNext() : null;
    const snoozeUntil = this.ring?.snoozeUntil;
    if (snoozeUntil <= endAt && snoozeUntil < (next?.fireAt ?? Infinity)) {
      const { occurrenceKey } = this.ring;
      this.ring = { occurrenceKey, at: snoozeUntil };
      sounds.push({
        alarmId: this.id,
        occurrenceKey,
        at: snoozeUntil,
        isSnooze: true,
      });
    }
    for (; next?.fireAt <= endAt; next = this.findNext(next.fireAt)) {
      sounds.push(this.startRing(next.occurrenceKey, next.fireAt));
    }
    return sounds;
  }

  /** The late ring, if a clock change has just passed `occurrenceKey`. */
  ringIfOverdue(occurrenceKey) {
    const now = this.clock.getNow();
    const overdueMs = now - findInstant(occurrenceKey, this.clock.timeZoneId);
    return overdueMs >= 0 && overdueMs < LATE_RING_LIMIT_MS
      ? [this.startRing(occurrenceKey, now)]
      : [];
  }
}
