import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import GlassSurface from '../../../components/GlassSurface';
import GradientFill from '../../../components/GradientFill';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import { SHADOWS } from '../../../constants/theme';
import { useThemeColors } from '../../../hooks/useTheme';
import { useCreateAlarm } from '../hooks/useCreateAlarm';

const MIN_BOTTOM_MARGIN = 12;

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
});

const ToolbarButton = ({ icon, label, routeName }) => {
  const navigation = useNavigation();
  return (
    <PressableScale
      pressedScale={0.88}
      containerClassName="flex-1"
      className="h-16 items-center justify-center gap-1"
      onPress={() => navigation.navigate(routeName)}
    >
      <Icon icon={icon} size={19} tone="muted" />
      <AppText size={11} weight="medium" tone="muted">
        {label}
      </AppText>
    </PressableScale>
  );
};

/** The floating pill with its raised + button, which creates an alarm that `filter` shows. */
const Toolbar = ({ filter }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const createAlarm = useCreateAlarm(filter);
  const fadeColor = useThemeColors()['page-bottom'];
  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-4 pt-2.5"
      style={[
        styles.frame,
        { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) },
      ]}
    >
      {/* Rows fade out beneath the pill, so none shows around the home bar. */}
      <View className="absolute inset-0" style={styles.fade}>
        <GradientFill
          stops={[
            [0, fadeColor, 0],
            [0.7, fadeColor, 0.96],
          ]}
        />
      </View>
      <GlassSurface radius={32} className="w-full flex-row px-1.5">
        <ToolbarButton
          icon={faCalendarDays}
          label={t('toolbar.upcoming')}
          routeName="Upcoming"
        />
        <ToolbarButton
          icon={faMusic}
          label={t('toolbar.sounds')}
          routeName="SoundPicker"
        />
        <View className="w-[66px]" />
        <ToolbarButton
          icon={faTags}
          label={t('toolbar.categories')}
          routeName="Categories"
        />
        <ToolbarButton
          icon={faGear}
          label={t('toolbar.settings')}
          routeName="Settings"
        />
      </GlassSurface>
      <PressableScale
        aria-label={t('toolbar.newAlarm')}
        pressedScale={0.9}
        containerClassName="absolute top-0"
        className="h-[62px] w-[62px] items-center justify-center rounded-full bg-primary"
        style={SHADOWS.floating}
        onPress={createAlarm}
      >
        <Icon icon={faPlus} size={22} tone="on-primary" />
      </PressableScale>
    </View>
  );
};

export default memo(Toolbar);
