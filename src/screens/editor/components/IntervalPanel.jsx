import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DateRow from '../../../components/DateRow';
import Stepper from '../../../components/Stepper';
import { MAX_INTERVAL } from '../../../constants/limits';
import { useLargeText } from '../../../hooks/useStatus';
import ChoiceField from './ChoiceField';
import PanelError from './PanelError';
import WeekdaysField from './WeekdaysField';

const IntervalPanel = ({ preview }) => {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const isTextLarge = useLargeText();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2 pl-2 pt-1">
        <AppText className="grow">{t('editor.every')}</AppText>
        <Stepper
          label={t('editor.interval')}
          value={values.every}
          min={1}
          max={MAX_INTERVAL}
          onChange={value => setFieldValue('every', value)}
        />
        <ChoiceField
          name="unit"
          label={t('editor.unit')}
          choices={['day', 'week']}
          labelKey="editor.units"
          className={isTextLarge ? 'w-full' : 'grow basis-[130px]'}
        />
      </View>
      <PanelError messageKey={preview.errors.every} />
      {values.unit === 'week' && <WeekdaysField preview={preview} />}
      <View className="-mx-2 -my-2">
        <DateRow
          title={t('editor.starts')}
          date={values.startDate}
          onChange={date => setFieldValue('startDate', date)}
        />
      </View>
    </>
  );
};

export default IntervalPanel;
