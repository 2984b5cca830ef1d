import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ShiftedSkyFill from '../../../components/ShiftedSkyFill';
import { DAWN_HOUR } from '../../../constants/theme';
import { useLargeText } from '../../../hooks/useStatus';
import { selectSound } from '../../../store/selectors';

/** Says what the checkmark means in the sound library. Its height does not depend on the sound. */
const DefaultSoundCard = ({ soundId }) => {
  const { t } = useTranslation();
  const isTextLarge = useLargeText();
  const sound = useSelector(state => selectSound(state, soundId));
  return (
    <View
      accessible
      className="mt-2 flex-row items-center gap-3 overflow-hidden rounded-card px-5 py-4"
    >
      <ShiftedSkyFill hour={DAWN_HOUR} />
      <View className="flex-1">
        <AppText size="secondary" weight="medium" tone="on-sky">
          {t('sounds.defaultHint')}
        </AppText>
        <AppText size="heading" weight="bold" tone="on-sky" numberOfLines={1}>
          {sound.name}
        </AppText>
      </View>
      {!isTextLarge && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-sky-fill">
          <Icon icon={faMusic} size={18} tone="on-sky" />
        </View>
      )}
    </View>
  );
};

export default DefaultSoundCard;
