import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RoundChoice from '../../../components/RoundChoice';
import { listWeekdaysFrom } from '../../../domain/calendar';
import { useStatus } from '../../../hooks/useStatus';
import { formatWeekday } from '../../../localization/formatDate';
import PanelError from './PanelError';

const WeekdaysField = ({ preview }) => {
  const { t } = useTranslation();
  const { values, submitCount, setFieldValue } = useFormikContext();
  const firstWeekday = useStatus('firstWeekday');
  const { weekdays } = values;

  const toggleWeekday = weekday =>
    setFieldValue(
      'weekdays',
      weekdays.includes(weekday)
        ? weekdays.filter(day => day !== weekday)
        : [...weekdays, weekday].sort(),
    );

  return (
    <>
      <View className="flex-row flex-wrap py-1">
        {listWeekdaysFrom(firstWeekday).map(weekday => {
          const isOn = weekdays.includes(weekday);
          return (
            <RoundChoice
              key={weekday}
              role="checkbox"
              aria-label={t(isOn ? 'editor.dayOn' : 'editor.dayOff', {
                weekday: formatWeekday(weekday),
              })}
              text={formatWeekday(weekday, 'narrowWeekdays')}
              isSelected={isOn}
              onPress={() => toggleWeekday(weekday)}
            />
          );
        })}
      </View>
      {submitCount > 0 && <PanelError messageKey={preview.errors.weekdays} />}
    </>
  );
};

export default WeekdaysField;
