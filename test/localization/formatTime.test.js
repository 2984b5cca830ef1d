import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import {
  formatCountdown,
  formatDuration,
  formatTime,
} from '../../src/localization/formatTime';

test.each([
  [0, 0, '00:00', '12:00\u00A0AM'],
  [7, 5, '07:05', '7:05\u00A0AM'],
  [11, 59, '11:59', '11:59\u00A0AM'],
  [12, 0, '12:00', '12:00\u00A0PM'],
  [23, 59, '23:59', '11:59\u00A0PM'],
])('hour %i, minute %i is %s or %s', (hour, minute, text24, text12) => {
  expect(formatTime({ hour, minute }, true)).toBe(text24);
  expect(formatTime({ hour, minute }, false)).toBe(text12);
});

test.each([
  ['Rings now', -1],
  ['Rings now', 0],
  ['Rings in 1 min', 1],
  ['Rings in 1 min', MINUTE_MS],
  ['Rings in 2 min', MINUTE_MS + 1],
  ['Rings in 1 h', HOUR_MS - 1],
  ['Rings in 7 h 12 min', 7 * HOUR_MS + 12 * MINUTE_MS],
  ['Rings in 23 h 59 min', DAY_MS - MINUTE_MS],
  ['Rings in 1 d', DAY_MS - 1],
  ['Rings in 2 d 3 h', 2 * DAY_MS + 3 * HOUR_MS + 40 * MINUTE_MS],
  ['Rings in 365 d', 365 * DAY_MS],
])('%s for %i ms', (expectedText, durationMs) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});

test.each([
  ['1 hour 1 minute', HOUR_MS + MINUTE_MS],
  ['2 hours 5 minutes', 2 * HOUR_MS + 5 * MINUTE_MS],
  ['1 day 2 hours', DAY_MS + 2 * HOUR_MS],
])('a screen reader says %s', (expectedText, durationMs) => {
  expect(formatDuration(durationMs, 'spoken')).toBe(expectedText);
});
