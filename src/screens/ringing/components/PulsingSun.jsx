import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import GradientFill from '../../../components/GradientFill';
import Icon from '../../../components/Icon';
import { useReducedMotion } from '../../../hooks/useStatus';
import { useThemeColors } from '../../../hooks/useTheme';

const PULSE_TIMING = { duration: 1400, easing: Easing.inOut(Easing.sin) };
const MIN_SIZE = 80;
const MAX_SIZE = 236;

const createCircleStyle = size => ({ width: size, height: size });

const Halo = ({ size, pulse, growth }) => {
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - growth * pulse.get() }],
  }));
  return (
    <Animated.View
      className="absolute rounded-full bg-sky-halo"
      style={[createCircleStyle(size), pulseStyle]}
    />
  );
};

const Sun = ({ size }) => {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(
      isMotionReduced ? 0 : withRepeat(withTiming(1, PULSE_TIMING), -1, true),
    );
  }, [isMotionReduced, pulse]);

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Halo size={size} pulse={pulse} growth={0.14} />
      <Halo size={size * 0.78} pulse={pulse} growth={0.1} />
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={createCircleStyle(size * 0.55)}
      >
        <GradientFill
          stops={[
            [0, colors['sun-top']],
            [1, colors['sun-bottom']],
          ]}
        />
        <Icon icon={faBell} size={size * 0.21} tone="on-sun" />
      </View>
    </View>
  );
};

/** Decoration that takes whatever height the text leaves. */
const PulsingSun = () => {
  const [height, setHeight] = useState(0);
  const size = Math.min(height * 0.88, MAX_SIZE);
  return (
    <View
      aria-hidden
      className="grow-[4]"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {size >= MIN_SIZE && <Sun size={size} />}
    </View>
  );
};

export default PulsingSun;
