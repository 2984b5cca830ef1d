import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import SkyFill from '../../components/SkyFill';
import { selectAlarm, selectSoundingRings } from '../../store/selectors';
import PulsingSun from './components/PulsingSun';
import RingButtons from './components/RingButtons';
import RingDetails from './components/RingDetails';

const MIN_BOTTOM_MARGIN = 16;

/** The oldest ring. Any others follow in turn, each stopped on its own. */
const Ringing = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [ring, ...otherRings] = useSelector(selectSoundingRings);
  const alarm = useSelector(state => selectAlarm(state, ring?.alarmId));

  useEffect(() => Keyboard.dismiss(), []);

  if (!alarm) {
    return null;
  }

  return (
    <View className="absolute inset-0 bg-on-sky-inverse">
      <StatusBar barStyle="light-content" />
      <SkyFill hour={alarm.hour} shape="screen" />
      <View
        className="flex-1 px-6"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom + MIN_BOTTOM_MARGIN,
        }}
      >
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow items-center justify-evenly"
        >
          <RingDetails alarm={alarm} ring={ring} />
          <PulsingSun />
        </ScrollView>
        {otherRings.length > 0 && (
          <AppText
            size="secondary"
            weight="medium"
            tone="on-sky"
            className="mb-3 self-center overflow-hidden rounded-tile bg-sky-shade px-3 py-1 text-center"
          >
            {t('ringing.more', { count: otherRings.length })}
          </AppText>
        )}
        <RingButtons key={alarm.id} alarm={alarm} />
      </View>
    </View>
  );
};

export default Ringing;
