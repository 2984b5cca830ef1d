import { Platform, Vibration } from 'react-native';

const DURATIONS_MS = { tick: 5, toggle: 12, drop: 20, error: 60 };

export const haptics = {
  play: kind => {
    // iOS ignores the duration and gives one long buzz, fit only for an error.
    if (Platform.OS === 'android' || kind === 'error') {
      Vibration.vibrate(DURATIONS_MS[kind]);
    }
  },
};
