import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import SkyFill from '../../../components/SkyFill';
import { NIGHT_HOUR } from '../../../constants/theme';
import { selectHasAlarms, selectNextRing } from '../../../store/selectors';
import NextRingCard from './NextRingCard';

const AllOffCard = () => {
  const { t } = useTranslation();
  return (
    <View className="min-h-[134px] flex-row items-center gap-4 overflow-hidden rounded-banner px-5 py-4">
      <SkyFill hour={NIGHT_HOUR} />
      <View className="flex-1 gap-1">
        <AppText size="heading" weight="semibold" tone="on-sky">
          {t('list.allOff')}
        </AppText>
        <AppText size="secondary" tone="on-sky">
          {t('list.allOffHint')}
        </AppText>
      </View>
      <Icon icon={faMoon} size={40} tone="sun-top" />
    </View>
  );
};

const NextRingBanner = () => {
  const nextRing = useSelector(selectNextRing, shallowEqual);
  const hasAlarms = useSelector(selectHasAlarms);
  if (nextRing) {
    return <NextRingCard {...nextRing} />;
  }
  return hasAlarms ? <AllOffCard /> : null;
};

export default NextRingBanner;
