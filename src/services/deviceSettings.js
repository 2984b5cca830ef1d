import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { nativeModule } from './nativeModule';

export const deviceSettings = {
  platform: Platform.OS,

  getDisplaySettings: () => ({
    is24HourClock: uses24HourClock(),
    firstWeekday: nativeModule.getFirstWeekday(),
    fontScale: Dimensions.get('window').fontScale,
  }),

  getAccessibilitySettings: async () => ({
    isReduceMotionEnabled: await AccessibilityInfo.isReduceMotionEnabled(),
    isReduceTransparencyEnabled:
      await AccessibilityInfo.isReduceTransparencyEnabled(),
  }),

  addChangeListener: listener => {
    const subscriptions = [
      AccessibilityInfo.addEventListener('reduceMotionChanged', listener),
      AccessibilityInfo.addEventListener('reduceTransparencyChanged', listener),
      Dimensions.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  /** `target` is `permission` or one of RING_WARNINGS. */
  openSystemSettings: target => nativeModule.openSystemSettings(target),
};
