import { useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FADE_MS } from '../../constants/theme';
import { OverlayLayerContext } from '../../context/OverlayContext';

const TIMING = {
  duration: FADE_MS,
  easing: Easing.out(Easing.cubic),
  // Sheet and Dialog reduce this to a fade themselves.
  reduceMotion: ReduceMotion.Never,
};

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});

/** The scrim behind one sheet or dialog, and its opening and closing progress. */
const OverlayLayer = ({ overlay, isActive }) => {
  const { Component, props, close, isOpen } = overlay;
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const dismiss = () => close();

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  return (
    <View
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      aria-hidden={!isActive}
      className="absolute inset-0"
      style={!isActive && styles.inactive}
      onAccessibilityEscape={dismiss}
    >
      <Animated.View className="absolute inset-0 bg-scrim" style={scrimStyle}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="flex-1"
          onPress={dismiss}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <OverlayLayerContext value={{ progress, dismiss }}>
          <Component {...props} onClose={close} />
        </OverlayLayerContext>
      </KeyboardAvoidingView>
    </View>
  );
};

export default OverlayLayer;
