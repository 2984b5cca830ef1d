import { createTimeZone } from '../domain/localTime';
import { addNativeListener, nativeModule } from './nativeModule';

let timeZone = null;

export const clock = {
  getNow: () => Date.now(),

  /** Returns the same object until the device changes zone. */
  getTimeZone: () => {
    const id = nativeModule.getTimeZoneId();
    if (timeZone?.id !== id) {
      timeZone = createTimeZone(id, epochMs =>
        nativeModule.getUtcOffsetMinutes(id, epochMs),
      );
    }
    return timeZone;
  },

  /** Returns a function that cancels the timer. */
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },

  addChangeListener: listener => addNativeListener('clockChanged', listener),
};
