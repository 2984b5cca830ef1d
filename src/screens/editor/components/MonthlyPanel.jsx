import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import RoundChoice from '../../../components/RoundChoice';
import { listWeekdaysFrom } from '../../../domain/calendar';
import { MONTH_WEEK_NUMBERS } from '../../../domain/repeatRule';
import { useStatus } from '../../../hooks/useStatus';
import { formatWeekday } from '../../../localization/formatDate';
import ChoiceField from './ChoiceField';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

const DayOfMonthField = () => {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('editor.monthlyKinds.dayOfMonth')}
        className="flex-row flex-wrap"
      >
        {DAYS_OF_MONTH.map(day => (
          <RoundChoice
            key={day}
            isBare
            role="radio"
            aria-label={t('editor.dayOfMonth', { count: day })}
            text={day}
            isSelected={day === values.dayOfMonth}
            onPress={() => setFieldValue('dayOfMonth', day)}
          />
        ))}
      </View>
      {values.dayOfMonth > SHORTEST_MONTH_LENGTH && (
        <AppText size="secondary" tone="muted" className="px-2">
          {t('editor.shortMonthHint')}
        </AppText>
      )}
    </>
  );
};

const NthWeekdayFields = () => {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const firstWeekday = useStatus('firstWeekday');
  return (
    <>
      <ChoiceField
        name="nth"
        label={t('editor.weekOfMonth')}
        choices={MONTH_WEEK_NUMBERS}
        labelKey="rule.nth"
      />
      <View
        role="radiogroup"
        aria-label={t('editor.weekday')}
        className="flex-row flex-wrap py-1"
      >
        {listWeekdaysFrom(firstWeekday).map(weekday => (
          <RoundChoice
            key={weekday}
            role="radio"
            aria-label={formatWeekday(weekday)}
            text={formatWeekday(weekday, 'narrowWeekdays')}
            isSelected={weekday === values.weekday}
            onPress={() => setFieldValue('weekday', weekday)}
          />
        ))}
      </View>
    </>
  );
};

const MonthlyPanel = () => {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  return (
    <>
      <ChoiceField
        name="monthlyKind"
        label={t('editor.monthlyKind')}
        choices={['dayOfMonth', 'nthWeekday']}
        labelKey="editor.monthlyKinds"
      />
      {values.monthlyKind === 'dayOfMonth' ? (
        <DayOfMonthField />
      ) : (
        <NthWeekdayFields />
      )}
    </>
  );
};

export default MonthlyPanel;
