/**
 * The snapshot is what native code knows of the alarms. It lists dates and
 * periods, so Swift and Kotlin need no repeat rule. See docs/native-interface.md.
 */
import { CATEGORY_COLORS_BY_HEX } from '../constants/categories';
import {
  getFirstDayOfMonth,
  getMonthIndex,
  padTwoDigits,
  toIsoDate,
} from './calendar';
import { getMonthlyDay, getPeriodicPattern } from './repeatRule';

const SNAPSHOT_VERSION = 1;
const PREVIOUS_MONTH_COUNT = 12;
const NEXT_MONTH_COUNT = 120;

// There are 66 monthly rules, so the cache grows by at most that in a month.
const monthlyDatesCache = new Map();

/** Avoids `toIsoDate`, whose `toISOString` is slow on Hermes for this many dates. */
const getMonthlyDate = (rule, monthIndex) => {
  const year = Math.floor(monthIndex / 12);
  const month = padTwoDigits((monthIndex % 12) + 1);
  const day =
    getMonthlyDay(rule, monthIndex) - getFirstDayOfMonth(monthIndex) + 1;
  return `${year}-${month}-${padTwoDigits(day)}`;
};

const listMonthlyDates = (rule, currentMonthIndex) => {
  const cacheKey = `${currentMonthIndex} ${rule.monthlyKind} ${rule.dayOfMonth} ${rule.nth} ${rule.weekday}`;
  if (!monthlyDatesCache.has(cacheKey)) {
    const firstMonthIndex = currentMonthIndex - PREVIOUS_MONTH_COUNT;
    const dates = Array.from(
      { length: PREVIOUS_MONTH_COUNT + NEXT_MONTH_COUNT },
      (_, index) => getMonthlyDate(rule, firstMonthIndex + index),
    );
    monthlyDatesCache.set(cacheKey, dates);
  }
  return monthlyDatesCache.get(cacheKey);
};

const getDatePattern = (rule, today) => {
  if (rule.mode === 'once') {
    return { anchorDates: [rule.date], periodDays: null };
  }
  if (rule.mode === 'monthly') {
    const anchorDates = listMonthlyDates(rule, getMonthIndex(today));
    return { anchorDates, periodDays: null };
  }
  const { anchorDays, periodDays } = getPeriodicPattern(rule);
  return { anchorDates: anchorDays.map(toIsoDate), periodDays };
};

/** An expired alarm rings if the clock goes back, also with the app closed. */
const canRing = alarm => alarm.enabled || Boolean(alarm.isExpired);

const toSnapshotCategory = ({ name, colorHex, icon }) => ({
  name,
  colorHex,
  darkColorHex: CATEGORY_COLORS_BY_HEX[colorHex].dark,
  icon,
});

/** `category` is undefined for an uncategorised alarm; `today` is an epoch day. */
export const createSnapshotAlarm = (alarm, { category, soundUri, today }) => {
  const configuration = {
    scheduleRevision: alarm.scheduleRevision,
    label: alarm.label,
    category: category ? toSnapshotCategory(category) : null,
    soundUri,
    snoozeEnabled: alarm.snoozeEnabled,
    snoozeMinutes: alarm.snoozeMinutes,
    excludedRanges: alarm.excludedRanges,
  };
  return {
    id: alarm.id,
    enabled: canRing(alarm),
    hour: alarm.hour,
    minute: alarm.minute,
    ...getDatePattern(alarm.rule, today),
    firstAllowedDate:
      alarm.rule.mode === 'interval' ? alarm.rule.startDate : null,
    lastFiredKey: alarm.lastFiredKey,
    ...configuration,
    configurationKey: JSON.stringify(Object.values(configuration)),
  };
};

/** `activeAlarmIds` is the Set of ids that are ringing or snoozed. */
export const createSnapshot = ({
  alarms,
  categories,
  sounds,
  settings,
  activeAlarmIds,
  today,
}) => {
  const categoriesById = new Map(categories.map(item => [item.id, item]));
  const soundUrisById = new Map(sounds.map(item => [item.id, item.fileUri]));
  return {
    version: SNAPSHOT_VERSION,
    defaultSoundUri: soundUrisById.get(settings.defaultSoundId),
    defaultSnoozeMinutes: settings.defaultSnoozeMinutes,
    haptics: settings.haptics,
    gradualVolume: settings.gradualVolume,
    alarmCount: alarms.length,
    alarms: alarms
      .filter(alarm => canRing(alarm) || activeAlarmIds.has(alarm.id))
      .map(alarm =>
        createSnapshotAlarm(alarm, {
          category: categoriesById.get(alarm.categoryId),
          soundUri: soundUrisById.get(alarm.soundId),
          today,
        }),
      ),
  };
};
