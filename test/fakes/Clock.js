import { Emitter } from './Emitter';
import { getTimeZone } from './getTimeZone';
import { settlePromises } from './settlePromises';

/** Time passes only when told to. Timers count elapsed time, as on a phone. */
export class Clock {
  timers = new Set();
  changeEmitter = new Emitter();

  constructor(now, timeZoneId) {
    this.now = now;
    this.timeZoneId = timeZoneId;
  }

  getNow() {
    return this.now;
  }

  getTimeZone() {
    return getTimeZone(this.timeZoneId);
  }

  startTimer(callback, delayMs) {
    const timer = { callback, dueAt: this.now + Math.max(delayMs, 0) };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  addChangeListener(listener) {
    return this.changeEmitter.addListener(listener);
  }

  /** Runs the earliest timer due by `endAt`, and returns whether there was one. */
  runNextTimer(endAt) {
    const [timer] = [...this.timers]
      .filter(({ dueAt }) => dueAt <= endAt)
      .sort((first, second) => first.dueAt - second.dueAt);
    this.now = timer?.dueAt ?? endAt;
    this.timers.delete(timer);
    timer?.callback();
    return timer !== undefined;
  }

  runTimersUntil(endAt) {
    while (this.runNextTimer(endAt)) {
      // A timer's callback may have started another.
    }
  }

  /** Lets pending promises settle after each timer, as real time would. */
  async advanceBy(durationMs) {
    await settlePromises();
    const endAt = this.now + durationMs;
    while (this.runNextTimer(endAt)) {
      await settlePromises();
    }
  }

  /** The user sets the clock by hand. */
  setTime(now) {
    for (const timer of this.timers) {
      timer.dueAt += now - this.now;
    }
    this.now = now;
    this.changeEmitter.emit();
  }

  setTimeZone(timeZoneId) {
    this.timeZoneId = timeZoneId;
    this.changeEmitter.emit();
  }
}
