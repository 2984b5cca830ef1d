const TIME_PATTERN =
  /^(\d{1,2}?)\s*[:.,h]?\s*(\d{2})?\s*(?:([ap])\.?\s*m?\.?)?$/;

/**
 * Reads a typed time such as "7", "730", "07:30", "19.30" or "7:30 pm".
 * `defaultPeriod` ("am" or "pm") applies to hours 1 to 12 typed without one; it
 * is null on a 24-hour clock. Returns `{ hour, minute }` or `null`.
 */
export const parseTime = (text, defaultPeriod) => {
  const match = TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const typedPeriod = match[3] && `${match[3]}m`;
  const is12Hour = hour >= 1 && hour <= 12;
  const isContradiction =
    !is12Hour && typedPeriod === (hour === 0 ? 'pm' : 'am');
  if (hour > 23 || minute > 59 || isContradiction) {
    return null;
  }
  const period = is12Hour && (typedPeriod ?? defaultPeriod);
  return {
    hour: period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour,
    minute,
  };
};
