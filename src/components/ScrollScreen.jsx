import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

const BOTTOM_MARGIN = 24;

/** A screen with a fixed ScreenHeader over content that scrolls clear of the keyboard. */
const ScrollScreen = ({ scrollRef, children, ...headerProps }) => {
  const { deviceSettings } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {/* iOS insets the scroll view itself; an edge-to-edge Android window does not resize. */}
      <KeyboardAvoidingView
        className="flex-1"
        behavior="padding"
        enabled={deviceSettings.platform === 'android'}
      >
        <ScrollView
          ref={scrollRef}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          <View
            className="grow px-4"
            style={{ paddingBottom: insets.bottom + BOTTOM_MARGIN }}
          >
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
};

export default ScrollScreen;
