import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SHADOWS } from '../constants/theme';
import { useHaptics } from '../hooks/useHaptics';
import { useSpringValue } from '../hooks/useSpringValue';
import { useLargeText } from '../hooks/useStatus';
import AppText from './AppText';

const Thumb = ({ index, width }) => {
  const position = useSpringValue(index);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  return (
    <Animated.View
      className="absolute inset-y-0 left-0 p-[3px]"
      style={[{ width }, positionStyle]}
    >
      <View className="flex-1 rounded-[13px] bg-thumb" style={SHADOWS.knob} />
    </Animated.View>
  );
};

/** One of `options`, each `{ value, label }`. At large text sizes they wrap. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  className = '',
}) => {
  const [width, setWidth] = useState(0);
  const isWrapped = useLargeText();
  const playHaptic = useHaptics();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-field bg-control ${isWrapped ? 'flex-wrap p-[3px]' : ''} ${className}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {!isWrapped && width > 0 && (
        <Thumb index={selectedIndex} width={width / options.length} />
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const wrappedClass = `grow rounded-[13px] px-3 ${isSelected ? 'bg-thumb' : ''}`;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 items-center justify-center active:opacity-60 ${isWrapped ? wrappedClass : 'flex-1'}`}
            onPress={() => {
              playHaptic('tick');
              onChange(option.value);
            }}
          >
            <AppText
              size="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'ink' : 'muted'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
