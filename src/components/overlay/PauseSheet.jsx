import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, toEpochDay, toIsoDate } from '../../domain/calendar';
import {
  getFirstRingDayAfterPause,
  listOneTimeAlarmsInRange,
} from '../../domain/exclusions';
import { useStatus } from '../../hooks/useStatus';
import { useNow, useTimeZone } from '../../hooks/useTime';
import { formatAlarmName } from '../../localization/formatAlarm';
import { formatDate } from '../../localization/formatDate';
import AppText from '../AppText';
import Button from '../Button';
import DateRow from '../DateRow';
import RowGroup from '../RowGroup';
import StatusLine from '../StatusLine';
import Sheet from './Sheet';

const DEFAULT_DAY_COUNT = 7;

/** Closes with the `{ startDate, endDate }` for which to pause `alarms`. */
const PauseSheet = ({ title, alarms, onClose }) => {
  const { t } = useTranslation();
  const today = useStatus('today');
  const is24HourClock = useStatus('is24HourClock');
  const time = { now: useNow(), timeZone: useTimeZone() };
  const [chosenStartDate, setChosenStartDate] = useState(toIsoDate(today));
  const [chosenEndDate, setChosenEndDate] = useState('');
  // The chosen first day can pass while the sheet is open.
  const startDate = toIsoDate(Math.max(today, toEpochDay(chosenStartDate)));
  // Until it is chosen, and whenever the first day passes it, the last day follows.
  const endDate =
    chosenEndDate >= startDate
      ? chosenEndDate
      : addDays(startDate, DEFAULT_DAY_COUNT - 1);
  const range = { startDate, endDate };
  const oneTimeAlarms = listOneTimeAlarmsInRange(alarms, range);
  const summary = [
    t('exclusions.dayCount', {
      count: toEpochDay(endDate) - toEpochDay(startDate) + 1,
    }),
    t('exclusions.ringsAgain', {
      date: formatDate(getFirstRingDayAfterPause(alarms, range, time), today),
    }),
  ].join(' ');

  return (
    <Sheet
      title={title}
      footer={
        <Button label={t('exclusions.pause')} onPress={() => onClose(range)} />
      }
    >
      <RowGroup>
        <DateRow
          title={t('exclusions.firstDay')}
          date={startDate}
          minDate={toIsoDate(today)}
          onChange={setChosenStartDate}
        />
        <DateRow
          title={t('exclusions.lastDay')}
          date={endDate}
          minDate={startDate}
          onChange={setChosenEndDate}
        />
      </RowGroup>
      <AppText size="secondary" tone="muted" className="px-2">
        {summary}
      </AppText>
      {oneTimeAlarms.length > 0 && (
        <View className="gap-1 px-2">
          <AppText size="secondary" weight="semibold">
            {t('exclusions.stillRinging', { count: oneTimeAlarms.length })}
          </AppText>
          {oneTimeAlarms.map(alarm => (
            <StatusLine
              key={alarm.id}
              icon={faBell}
              tone="warning"
              text={`${formatDate(toEpochDay(alarm.rule.date), today)}, ${formatAlarmName(alarm, is24HourClock)}`}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default PauseSheet;
