import { useEffect } from 'react';
import { Keyboard, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SkyFill from '../../components/SkyFill';
import { selectAlarm, selectSoundingRings } from '../../store/selectors';
import PulsingSun from './components/PulsingSun';
import RingButtons from './components/RingButtons';
import RingDetails from './components/RingDetails';

const BOTTOM_MARGIN = 16;

/** The oldest ring. Any others follow in turn, each stopped on its own. */
const Ringing = () => {
  const insets = useSafeAreaInsets();
  const [ring, ...otherRings] = useSelector(selectSoundingRings);
  const alarm = useSelector(state => selectAlarm(state, ring?.alarmId));

  useEffect(() => Keyboard.dismiss(), []);

  if (!alarm) {
    // Takes the touches just after the last ring; see useRingLayer.
    return <View className="absolute inset-0" />;
  }
  return (
    <View className="absolute inset-0 bg-on-sky-inverse">
      <StatusBar barStyle="light-content" />
      <SkyFill hour={alarm.hour} shape="screen" />
      {/* Reversed, so that the buttons come first in focus order. */}
      <View
        className="flex-1 flex-col-reverse gap-3 px-6"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom + BOTTOM_MARGIN,
        }}
      >
        <RingButtons key={alarm.id} alarm={alarm} />
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          <RingDetails
            alarm={alarm}
            ring={ring}
            otherRingCount={otherRings.length}
          />
          <PulsingSun />
        </ScrollView>
      </View>
    </View>
  );
};

export default Ringing;
