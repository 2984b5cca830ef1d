import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { OverlayLayerContext } from '../../context/OverlayContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import AppText from '../AppText';
import Button from '../Button';
import OverlayPanel from './OverlayPanel';

/**
 * A centred dialog. Only its text scrolls, so the keyboard never hides the fields
 * in `children` or the buttons.
 */
const Dialog = ({
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  children,
}) => {
  const { t } = useTranslation();
  const { dismiss } = useContext(OverlayLayerContext);
  const titleRef = useAccessibilityFocus();
  return (
    <OverlayPanel className="justify-center px-5" travel={16}>
      <View
        className="shrink rounded-banner border border-edge bg-sheet"
        style={SHADOWS.floating}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 pt-6"
        >
          <AppText ref={titleRef} role="heading" size="heading" weight="bold">
            {title}
          </AppText>
          {Boolean(message) && <AppText tone="muted">{message}</AppText>}
        </ScrollView>
        <View className="gap-2 px-5 pb-5 pt-3">
          {children}
          {/* The buttons stack when their labels do not fit side by side. */}
          <View className="flex-row-reverse flex-wrap gap-2 pt-2">
            <Button
              isCompact
              containerClassName="max-w-full grow"
              variant={confirmVariant}
              label={confirmLabel}
              onPress={onConfirm}
            />
            <Button
              isCompact
              containerClassName="max-w-full grow"
              variant="plain"
              label={cancelLabel ?? t('common.cancel')}
              onPress={dismiss}
            />
          </View>
        </View>
      </View>
    </OverlayPanel>
  );
};

export default Dialog;
