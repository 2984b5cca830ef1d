export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIDNIGHT = { hour: 0, minute: 0 };

/** ISO weekday numbers, Monday first. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A scheduled occurrence that has not fired still rings up to this late. */
export const OVERDUE_LIMIT_MS = 10 * MINUTE_MS;
