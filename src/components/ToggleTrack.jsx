import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SHADOWS } from '../constants/theme';
import { useSpringValue } from '../hooks/useSpringValue';

const KNOB_TRAVEL = 20;

/** The picture of a switch. Its pressable parent carries the role and state. */
const ToggleTrack = ({ isOn }) => {
  const progress = useSpringValue(isOn ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * KNOB_TRAVEL }],
  }));
  return (
    <View className="h-[31px] w-[51px] rounded-full bg-track-off p-0.5">
      <Animated.View
        className="absolute inset-0 rounded-full bg-track-on"
        style={fillStyle}
      />
      <Animated.View
        className="h-[27px] w-[27px] rounded-full bg-knob"
        style={[SHADOWS.knob, knobStyle]}
      />
    </View>
  );
};

export default ToggleTrack;
