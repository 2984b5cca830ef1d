import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../components/overlay/Dialog';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { parseTime } from '../../../domain/parseTime';
import { useStatus } from '../../../hooks/useStatus';
import { formatTimeParts } from '../../../localization/formatTime';

const EXAMPLE_TIME = { hour: 7, minute: 30 };

/** Closes with the `{ hour, minute }` that the user types. */
const TimeDialog = ({ time, onClose }) => {
  const { t } = useTranslation();
  const is24HourClock = useStatus('is24HourClock');
  const [text, setText] = useState(formatTimeParts(time, is24HourClock).digits);
  const [period, setPeriod] = useState(time.hour < 12 ? 'am' : 'pm');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedTime = parseTime(text, is24HourClock ? null : period);
  const example = formatTimeParts(EXAMPLE_TIME, is24HourClock).digits;

  const submit = () => (typedTime ? onClose(typedTime) : setIsSubmitted(true));

  return (
    <Dialog
      title={t('editor.typeTime')}
      message={t('editor.typeTimeHint', { example })}
      confirmLabel={t('common.done')}
      onConfirm={submit}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('editor.time')}
        inputMode="numeric"
        value={text}
        error={isSubmitted && !typedTime && t('errors.time', { example })}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {!is24HourClock && (
        <SegmentedControl
          label={t('editor.period')}
          options={['am', 'pm'].map(value => ({
            value,
            label: t(`calendar.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Dialog>
  );
};

export default TimeDialog;
