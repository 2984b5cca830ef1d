import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { OverlayLayerContext } from '../../context/OverlayContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import AppText from '../AppText';
import GlassSurface from '../GlassSurface';
import IconButton from '../IconButton';
import OverlayPanel from './OverlayPanel';

/** A bottom sheet whose `children` scroll above a fixed `footer`. */
const Sheet = ({ title, footer, children }) => {
  const { t } = useTranslation();
  const { dismiss } = useContext(OverlayLayerContext);
  const titleRef = useAccessibilityFocus();
  return (
    <OverlayPanel className="justify-end px-2" travel={120}>
      <GlassSurface radius={32} className="shrink" solidClassName="bg-sheet">
        <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
          <AppText
            ref={titleRef}
            role="heading"
            size="headline"
            weight="bold"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </AppText>
          <IconButton
            icon={faXmark}
            tone="muted"
            label={t('common.close')}
            onPress={dismiss}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-3 pb-3 pt-1"
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-2 px-3 pb-3">{footer}</View>}
      </GlassSurface>
    </OverlayPanel>
  );
};

export default Sheet;
