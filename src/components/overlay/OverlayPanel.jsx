import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayLayerContext } from '../../context/OverlayContext';
import { useReducedMotion } from '../../hooks/useStatus';

const EDGE_MARGIN = 8;

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

/** Positions a sheet or dialog in the safe area, and fades it in over `travel` points. */
const OverlayPanel = ({ className, travel, children }) => {
  const { progress } = useContext(OverlayLayerContext);
  const insets = useSafeAreaInsets();
  const distance = useReducedMotion() ? 0 : travel;
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return (
    <View
      className={`flex-1 items-center ${className}`}
      style={[
        styles.frame,
        {
          paddingTop: insets.top + EDGE_MARGIN,
          paddingBottom: Math.max(insets.bottom, EDGE_MARGIN),
        },
      ]}
    >
      <Animated.View className="w-full max-w-[440px] shrink" style={panelStyle}>
        {children}
      </Animated.View>
    </View>
  );
};

export default OverlayPanel;
