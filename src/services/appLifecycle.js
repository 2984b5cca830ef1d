import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

export const appLifecycle = {
  /** iOS's `inactive` state, under a system prompt, still counts as active. */
  addActiveListener: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
