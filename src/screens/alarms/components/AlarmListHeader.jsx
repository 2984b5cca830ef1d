import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useStatus } from '../../../hooks/useStatus';
import { formatLongDate } from '../../../localization/formatDate';
import MissedNotice from './MissedNotice';
import NextRingBanner from './NextRingBanner';
import Notices from './Notices';

const AlarmListHeader = () => {
  const { t } = useTranslation();
  const today = useStatus('today');
  return (
    <View className="px-4">
      <View className="px-1 pb-3 pt-1">
        <AppText size="secondary" tone="muted">
          {formatLongDate(today, today)}
        </AppText>
        <AppText
          role="heading"
          size="title"
          weight="bold"
          className="tracking-[-0.8px]"
        >
          {t('list.title')}
        </AppText>
      </View>
      <Notices />
      <MissedNotice />
      <NextRingBanner />
    </View>
  );
};

export default memo(AlarmListHeader);
