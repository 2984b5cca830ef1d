import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import { NIGHT_HOUR } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useStatus } from '../../hooks/useStatus';
import PermissionRequest from './components/PermissionRequest';
import RingWarnings from './components/RingWarnings';

const getCondition = (permission, ringWarnings) => {
  if (permission !== 'granted') {
    return 'blocked';
  }
  return ringWarnings.length > 0 ? 'weakened' : 'granted';
};

const PermissionHelp = ({ navigation }) => {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  const showToast = useToast();
  const ringWarnings = useStatus('ringWarnings');
  const condition = getCondition(useStatus('permission'), ringWarnings);
  const isGranted = condition === 'granted';
  const wasGrantedRef = useRef(isGranted);

  useEffect(() => {
    if (isGranted && !wasGrantedRef.current && navigation.isFocused()) {
      showToast({ message: t('permission.nowAllowed') });
      navigation.goBack();
    }
    wasGrantedRef.current = isGranted;
  }, [isGranted, navigation, showToast, t]);

  return (
    <ScrollScreen title={t('permission.title')}>
      <View>
        <EmptyState
          isCompact={!isGranted}
          icon={isGranted ? faBell : faBellSlash}
          hour={isGranted ? undefined : NIGHT_HOUR}
          title={t(`permission.${condition}.title`)}
          message={t(`permission.${condition}.message`)}
        />
      </View>
      <View className="grow gap-4">
        {condition === 'blocked' && <PermissionRequest />}
        {condition === 'weakened' && <RingWarnings warnings={ringWarnings} />}
      </View>
      {deviceSettings.platform === 'ios' && (
        <AppText
          size="secondary"
          tone="muted"
          className="px-2 pt-5 text-center"
        >
          {t('permission.hiddenApp')}
        </AppText>
      )}
    </ScrollScreen>
  );
};

export default PermissionHelp;
