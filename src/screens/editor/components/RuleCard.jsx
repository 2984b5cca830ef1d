import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useStatus } from '../../../hooks/useStatus';
import { formatDate } from '../../../localization/formatDate';
import { preventLineBreaks } from '../../../localization/preventLineBreaks';
import ChoiceField from './ChoiceField';
import IntervalPanel from './IntervalPanel';
import MonthlyPanel from './MonthlyPanel';
import OncePanel from './OncePanel';
import WeekdaysField from './WeekdaysField';

const PANELS = {
  once: OncePanel,
  weekly: WeekdaysField,
  interval: IntervalPanel,
  monthly: MonthlyPanel,
};

const RuleCard = ({ preview }) => {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const today = useStatus('today');
  const Panel = PANELS[values.mode];
  const followingDates = preview.occurrences
    .slice(1)
    .map(({ epochDay }) => preventLineBreaks(formatDate(epochDay, today)));
  return (
    <Card className="gap-2 p-2">
      <ChoiceField
        name="mode"
        label={t('editor.repeat')}
        choices={Object.keys(PANELS)}
        labelKey="editor.modes"
      />
      <Panel preview={preview} />
      {followingDates.length > 0 && (
        <View className="mx-2 border-t border-divider pb-1.5 pt-3">
          <AppText size="secondary" tone="muted">
            {t('editor.following', { dates: followingDates.join(' · ') })}
          </AppText>
        </View>
      )}
    </Card>
  );
};

export default RuleCard;
