/**
 * The repeat rules restated from the specification: it tests one date after
 * another and reads local time from Intl. It imports nothing from src/.
 */
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const formatters = new Map();
const instantsByLocalTime = new Map();

/** The wall clock at `epochMs`, as `2027-03-28T07:00`. */
export const readWallClock = (epochMs, timeZoneId) => {
  if (!formatters.has(timeZoneId)) {
    const options = { dateStyle: 'short', timeStyle: 'short' };
    formatters.set(
      timeZoneId,
      new Intl.DateTimeFormat('sv-SE', { ...options, timeZone: timeZoneId }),
    );
  }
  return formatters.get(timeZoneId).format(epochMs).replace(' ', 'T');
};

const formatUtc = epochMs => new Date(epochMs).toISOString().slice(0, 16);

export const readLocalDate = (epochMs, timeZoneId) =>
  readWallClock(epochMs, timeZoneId).slice(0, 10);

export const shiftDate = (date, dayCount) =>
  formatUtc(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);

const searchInstant = (wallClock, timeZoneId) => {
  const asUtc = Date.parse(`${wallClock}Z`);
  const instants = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map(probe => Date.parse(`${readWallClock(probe, timeZoneId)}Z`) - probe)
    .map(offsetMs => asUtc - offsetMs)
    .filter(instant => readWallClock(instant, timeZoneId) === wallClock);
  return instants.length > 0
    ? Math.min(...instants)
    : searchInstant(formatUtc(asUtc + MINUTE_MS), timeZoneId);
};

/** The first instant that shows `wallClock`, or the next minute that exists. */
export const findInstant = (wallClock, timeZoneId) => {
  const cacheKey = `${wallClock} ${timeZoneId}`;
  if (!instantsByLocalTime.has(cacheKey)) {
    instantsByLocalTime.set(cacheKey, searchInstant(wallClock, timeZoneId));
  }
  return instantsByLocalTime.get(cacheKey);
};

const readWeekday = date => new Date(date).getUTCDay() || 7;

const countDays = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

const matchesInterval = ({ unit, every, startDate, weekdays }, date) => {
  const dayCount = countDays(startDate, date);
  if (dayCount < 0 || unit === 'day') {
    return dayCount >= 0 && dayCount % every === 0;
  }
  const weekCount = Math.floor((dayCount + readWeekday(startDate) - 1) / 7);
  return weekCount % every === 0 && weekdays.includes(readWeekday(date));
};

const matchesMonthly = ({ monthlyKind, dayOfMonth, nth, weekday }, date) => {
  const day = Number(date.slice(8));
  const leavesMonth = dayCount =>
    shiftDate(date, dayCount).slice(5, 7) !== date.slice(5, 7);
  if (monthlyKind === 'dayOfMonth') {
    return day === dayOfMonth || (day < dayOfMonth && leavesMonth(1));
  }
  return (
    readWeekday(date) === weekday &&
    (nth === -1 ? leavesMonth(7) : Math.ceil(day / 7) === nth)
  );
};

const RULE_MATCHERS = {
  once: (rule, date) => rule.date === date,
  weekly: (rule, date) => rule.weekdays.includes(readWeekday(date)),
  interval: matchesInterval,
  monthly: matchesMonthly,
};

const isRingDate = ({ rule, excludedRanges }, date) =>
  RULE_MATCHERS[rule.mode](rule, date) &&
  !excludedRanges.some(
    range => range.startDate <= date && date <= range.endDate,
  );

/** The first `{ occurrenceKey, fireAt }` later than `now`, or `null`. */
export const findExpectedOccurrence = (alarm, now, timeZoneId) => {
  const time = [alarm.hour, alarm.minute]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  let date = shiftDate(readLocalDate(now, timeZoneId), -2);
  for (; date <= (alarm.rule.date ?? '9999'); date = shiftDate(date, 1)) {
    const occurrenceKey = `${date}T${time}`;
    if (isRingDate(alarm, date) && occurrenceKey !== alarm.lastFiredKey) {
      const fireAt = findInstant(occurrenceKey, timeZoneId);
      if (fireAt > now) {
        return { occurrenceKey, fireAt };
      }
    }
  }
  return null;
};
