import { ScrollView, View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import AppText from '../AppText';
import OverlayPanel from './OverlayPanel';

/** A centred dialog whose text and `children` scroll above its `buttons`. */
const Dialog = ({ title, message, buttons, children }) => {
  const titleRef = useAccessibilityFocus();
  return (
    <OverlayPanel className="justify-center px-6" travel={16}>
      <View
        className="shrink rounded-banner border border-edge bg-sheet"
        style={SHADOWS.floating}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 pb-2 pt-6"
        >
          <AppText ref={titleRef} role="heading" size="heading" weight="bold">
            {title}
          </AppText>
          {Boolean(message) && <AppText tone="muted">{message}</AppText>}
          {children}
        </ScrollView>
        <View className="gap-2 px-5 pb-5 pt-3">{buttons}</View>
      </View>
    </OverlayPanel>
  );
};

export default Dialog;
