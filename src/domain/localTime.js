/**
 * Conversion between instants (epoch milliseconds) and local time.
 *
 * Hermes keeps the old zone in `Date` after the device changes zone, so every
 * offset comes from a `timeZone`: `{ id, getUtcOffsetMinutes(epochMs) }`.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { floorMod, toIsoDate } from './calendar';

/**
 * Builds a `timeZone` that calls `readUtcOffsetMinutes` once per UTC midnight,
 * and per instant only on a day that contains a transition.
 */
export const createTimeZone = (id, readUtcOffsetMinutes) => {
  const offsetsByEpochDay = new Map();
  const getMidnightOffset = epochDay => {
    let offset = offsetsByEpochDay.get(epochDay);
    if (offset === undefined) {
      offset = readUtcOffsetMinutes(epochDay * DAY_MS);
      offsetsByEpochDay.set(epochDay, offset);
    }
    return offset;
  };
  return {
    id,
    getUtcOffsetMinutes: epochMs => {
      const epochDay = Math.floor(epochMs / DAY_MS);
      const offset = getMidnightOffset(epochDay);
      return offset === getMidnightOffset(epochDay + 1)
        ? offset
        : readUtcOffsetMinutes(epochMs);
    },
  };
};

const getOffsetMs = (epochMs, timeZone) =>
  timeZone.getUtcOffsetMinutes(epochMs) * MINUTE_MS;

export const getLocalEpochDay = (epochMs, timeZone) =>
  Math.floor((epochMs + getOffsetMs(epochMs, timeZone)) / DAY_MS);

export const getLocalDate = (epochMs, timeZone) =>
  toIsoDate(getLocalEpochDay(epochMs, timeZone));

export const getLocalTime = (epochMs, timeZone) => {
  const msOfDay = floorMod(epochMs + getOffsetMs(epochMs, timeZone), DAY_MS);
  return {
    hour: Math.floor(msOfDay / HOUR_MS),
    minute: Math.floor((msOfDay % HOUR_MS) / MINUTE_MS),
  };
};

export const compareTimesOfDay = (first, second) =>
  first.hour - second.hour || first.minute - second.minute;

/** Binary search for the first minute in `(startMs, endMs]` with a new offset. */
const findTransition = (startMs, endMs, timeZone) => {
  const startOffsetMs = getOffsetMs(startMs, timeZone);
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (getOffsetMs(middleMs, timeZone) === startOffsetMs) {
      lowMs = middleMs;
    } else {
      highMs = middleMs;
    }
  }
  return highMs;
};

/**
 * Returns the instant of a local time. A time in a DST gap resolves to the
 * first minute after the gap, and a repeated time to its first occurrence.
 */
export const resolveLocalTime = (epochDay, { hour, minute }, timeZone) => {
  const localMs = epochDay * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  const previousOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const atPreviousOffset = localMs - previousOffsetMs;
  const nextOffsetMs = getOffsetMs(atPreviousOffset, timeZone);
  if (nextOffsetMs === previousOffsetMs) {
    return atPreviousOffset;
  }
  const atNextOffset = localMs - nextOffsetMs;
  return getOffsetMs(atNextOffset, timeZone) === nextOffsetMs
    ? atNextOffset
    : findTransition(atNextOffset, atPreviousOffset, timeZone);
};
