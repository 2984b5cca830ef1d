import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNarrowScreen } from '../hooks/useNarrowScreen';
import { useLargeText } from '../hooks/useStatus';
import AppText from './AppText';
import Button from './Button';
import GlassSurface from './GlassSurface';
import IconButton from './IconButton';

/** Back and a title; with `onSave`, Cancel and Save. `action` sits at the right. */
const ScreenHeader = ({ title, onSave, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useLargeText();
  const isNarrow = useNarrowScreen();
  // Equal sides centre the title, where there is room for them.
  const sideClass = isTextLarge || isNarrow ? 'min-w-11' : 'min-w-[84px]';
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <View className={`items-start ${sideClass}`}>
        <GlassSurface radius={22}>
          <IconButton
            icon={onSave ? faXmark : faChevronLeft}
            label={t(onSave ? 'common.cancel' : 'common.back')}
            onPress={navigation.goBack}
          />
        </GlassSurface>
      </View>
      <AppText
        role="heading"
        size={18}
        weight="semibold"
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className={`items-end ${sideClass}`}>
        {onSave ? (
          <Button isCompact label={t('common.save')} onPress={onSave} />
        ) : (
          action
        )}
      </View>
    </View>
  );
};

export default ScreenHeader;
