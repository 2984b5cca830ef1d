import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import OverlayProvider from './src/components/overlay/OverlayProvider';
import ToastProvider from './src/components/ToastProvider';
import { ServicesContext } from './src/context/ServicesContext';
import i18n from './src/localization/i18n';
import Recovery from './src/screens/recovery/Recovery';
import { useRingLayer } from './src/screens/ringing/hooks/useRingLayer';
import Ringing from './src/screens/ringing/Ringing';
import RootStack from './src/stacks/RootStack';
import { createAppStore } from './src/store/createAppStore';
import { cleanUpSoundFiles } from './src/store/thunks/sounds';
import { watchDevice } from './src/store/watchDevice';

const Screens = ({ skipsInitialUrl }) => {
  const hasRingLayer = useRingLayer();
  return (
    <ToastProvider>
      <OverlayProvider topLayer={hasRingLayer && <Ringing />}>
        <RootStack skipsInitialUrl={skipsInitialUrl} />
      </OverlayProvider>
    </ToastProvider>
  );
};

/** `services` is everything that touches the device; see docs/architecture.md. */
const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));
  // Opening the launch URL again would repeat its import, or the render error.
  const [hasRecovered, setHasRecovered] = useState(false);

  useEffect(() => {
    services.appLifecycle.hideSplashScreen();
    store.dispatch(cleanUpSoundFiles());
    return watchDevice(store, services);
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary
                FallbackComponent={Recovery}
                onReset={() => setHasRecovered(true)}
              >
                <Screens skipsInitialUrl={hasRecovered} />
              </ErrorBoundary>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
