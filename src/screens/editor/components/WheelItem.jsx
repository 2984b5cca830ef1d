import {
  usePickerItemHeight,
  useScrollContentOffset,
} from '@quidone/react-native-wheel-picker';
import { memo, useMemo } from 'react';
import { Animated, Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import { TABULAR_FIGURES } from '../../../components/ClockTime';

// By distance from the selected item: -3 to 3.
const DISTANCES = [-3, -2, -1, 0, 1, 2, 3];
const SCALES = [0.3, 0.46, 0.62, 1, 0.62, 0.46, 0.3];
const OPACITIES = [0, 0.28, 0.6, 1, 0.6, 0.28, 0];
const SHIFTS = [-52, -24, -3, 0, 3, 24, 52];

/** An item that shrinks and fades away from the centre; a tap scrolls to it. */
const WheelItem = ({ item, index, listRef }) => {
  const scrollOffset = useScrollContentOffset();
  const height = usePickerItemHeight();
  const style = useMemo(() => {
    const interpolate = outputRange =>
      scrollOffset.interpolate({
        inputRange: DISTANCES.map(distance => (index + distance) * height),
        outputRange,
        extrapolate: 'clamp',
      });
    return {
      height,
      opacity: interpolate(OPACITIES),
      transform: [
        { translateY: interpolate(SHIFTS) },
        { scale: interpolate(SCALES) },
      ],
    };
  }, [height, index, scrollOffset]);
  return (
    <Animated.View style={style}>
      <Pressable
        tabIndex={-1}
        className="flex-1 items-center justify-center"
        onPress={() => listRef.current.scrollToIndex({ index, animated: true })}
      >
        <AppText size={item.fontSize} weight="medium" style={TABULAR_FIGURES}>
          {item.label}
        </AppText>
      </Pressable>
    </Animated.View>
  );
};

export default memo(WheelItem);
