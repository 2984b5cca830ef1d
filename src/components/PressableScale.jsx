import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSpringValue } from '../hooks/useSpringValue';
import { useReducedMotion } from '../hooks/useStatus';

/**
 * A button that shrinks and dims while pressed. `containerClassName` positions
 * it; `className` styles it.
 */
const PressableScale = ({
  containerClassName,
  pressedScale = 0.95,
  ...props
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const progress = useSpringValue(isPressed ? 1 : 0);
  const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * progress.get(),
    transform: [{ scale: 1 - scaleRange * progress.get() }],
  }));
  return (
    <Animated.View className={containerClassName} style={pressedStyle}>
      <Pressable
        role="button"
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        {...props}
      />
    </Animated.View>
  );
};

export default PressableScale;
