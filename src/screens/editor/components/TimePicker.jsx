import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useFormikContext } from 'formik';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { useOverlay } from '../../../context/OverlayContext';
import { padTwoDigits } from '../../../domain/calendar';
import { useStatus } from '../../../hooks/useStatus';
import i18n from '../../../localization/i18n';
import TimeDialog from './TimeDialog';
import Wheel from './Wheel';

const DIGIT_SIZE = 44;

const createItems = (length, formatValue) =>
  Array.from({ length }, (_, value) => ({
    value,
    label: formatValue(value),
    fontSize: DIGIT_SIZE,
  }));

const MINUTE_ITEMS = createItems(60, padTwoDigits);
const HOUR_ITEMS_24 = createItems(24, padTwoDigits);
const HOUR_ITEMS_12 = createItems(12, hour => String(hour || 12));
const PERIOD_ITEMS = [
  { value: 0, label: i18n.t('calendar.am'), fontSize: 26 },
  { value: 12, label: i18n.t('calendar.pm'), fontSize: 26 },
];

const TimePicker = () => {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext();
  const openOverlay = useOverlay();
  const is24HourClock = useStatus('is24HourClock');
  const { hour, minute } = values;
  const hourCycle = is24HourClock ? 24 : 12;

  // Several wheels can report between two renders, and Formik's updater functions
  // see only the rendered values. The hour and period wheels share this instead.
  const latestHourRef = useRef(hour);
  useLayoutEffect(() => {
    latestHourRef.current = hour;
  }, [hour]);

  const updateHour = getHour => {
    latestHourRef.current = getHour(latestHourRef.current);
    setFieldValue('hour', latestHourRef.current);
  };

  const openTimeDialog = async () => {
    const time = await openOverlay(TimeDialog, { time: { hour, minute } });
    setValues(latest => ({ ...latest, ...time }));
  };

  return (
    <View className="flex-row items-center justify-center">
      <Card className="absolute h-[62px] w-full max-w-[310px]" />
      <Wheel
        key={hourCycle}
        label={t('editor.hour')}
        items={is24HourClock ? HOUR_ITEMS_24 : HOUR_ITEMS_12}
        value={hour % hourCycle}
        width={78}
        onChange={value =>
          updateHour(latest => latest - (latest % hourCycle) + value)
        }
      />
      <AppText aria-hidden size={DIGIT_SIZE} weight="medium" className="-mt-2">
        :
      </AppText>
      <Wheel
        label={t('editor.minute')}
        items={MINUTE_ITEMS}
        value={minute}
        width={78}
        onChange={value => setFieldValue('minute', value)}
      />
      {!is24HourClock && (
        <Wheel
          label={t('editor.period')}
          items={PERIOD_ITEMS}
          value={hour - (hour % 12)}
          width={64}
          onChange={value => updateHour(latest => value + (latest % 12))}
        />
      )}
      <IconButton
        icon={faKeyboard}
        size={19}
        tone="muted"
        label={t('editor.typeTime')}
        containerClassName="absolute bottom-0 right-0"
        onPress={openTimeDialog}
      />
    </View>
  );
};

export default TimePicker;
