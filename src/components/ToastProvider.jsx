import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_MS, SHADOWS } from '../constants/theme';
import { ToastContext } from '../context/ToastContext';
import { useReducedMotion } from '../hooks/useStatus';
import AppText from './AppText';
import { FADE_IN, FADE_OUT } from './fadeAnimations';
import Icon from './Icon';
import PressableScale from './PressableScale';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TOOLBAR_CLEARANCE = 100;
const SLIDE_IN = FadeInDown.duration(FADE_MS);

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  // A toast with no button must not block the row beneath it.
  passive: { pointerEvents: 'none' },
});

const Toast = ({ message, isError, action, onHide }) => (
  <View
    testID="toast"
    className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-toast px-4"
    style={[SHADOWS.floating, !action && styles.passive]}
  >
    <Icon
      icon={isError ? faCircleExclamation : faCircleCheck}
      tone={isError ? 'on-toast' : 'toast-accent'}
    />
    <AppText
      size="secondary"
      weight="medium"
      tone="on-toast"
      className="shrink py-3"
    >
      {message}
    </AppText>
    {action && (
      <PressableScale
        className="min-h-11 min-w-11 justify-center pl-2"
        onPress={() => {
          onHide();
          action.onPress();
        }}
      >
        <AppText size="secondary" weight="bold" tone="toast-accent">
          {action.label}
        </AppText>
      </PressableScale>
    )}
  </View>
);

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const insets = useSafeAreaInsets();
  const entering = useReducedMotion() ? FADE_IN : SLIDE_IN;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={entering}
          exiting={FADE_OUT}
          className="absolute inset-x-4 items-center"
          style={[styles.host, { bottom: insets.bottom + TOOLBAR_CLEARANCE }]}
        >
          <Toast {...toast} onHide={() => setToast(null)} />
        </Animated.View>
      )}
    </ToastContext>
  );
};

export default ToastProvider;
