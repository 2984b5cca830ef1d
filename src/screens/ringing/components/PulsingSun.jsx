import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import GradientFill from '../../../components/GradientFill';
import Icon from '../../../components/Icon';
import { useLargeText, useReducedMotion } from '../../../hooks/useStatus';
import { useThemeColors } from '../../../hooks/useTheme';

const PULSE_TIMING = { duration: 1400, easing: Easing.inOut(Easing.sin) };
const SIZE_PER_HEIGHT = 0.27;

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

/** Decoration, which gives way to large text. */
const PulsingSun = () => {
  const colors = useThemeColors();
  const size = useWindowDimensions().height * SIZE_PER_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const isTextLarge = useLargeText();
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(
      isMotionReduced ? 0 : withRepeat(withTiming(1, PULSE_TIMING), -1, true),
    );
  }, [isMotionReduced, pulse]);

  if (isTextLarge) {
    return null;
  }
  return (
    <View
      aria-hidden
      className="my-3 items-center justify-center"
      style={createCircleStyle(size)}
    >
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

export default PulsingSun;
