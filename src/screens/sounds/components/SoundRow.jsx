import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useAlarmCount } from '../../../hooks/useAlarmCount';
import { useLargeText } from '../../../hooks/useStatus';
import { formatSoundDetails } from '../formatSound';
import PreviewButton from './PreviewButton';

/** At large text sizes the options button moves below the preview button. */
const SoundRow = ({
  sound,
  isSelected,
  isDefaultShown,
  onSelect,
  onOpenActions,
  ...previewProps
}) => {
  const { t } = useTranslation();
  const isStacked = useLargeText();
  const alarmCount = useAlarmCount('soundId', sound.id);
  const details = formatSoundDetails(sound, {
    alarmCount,
    isDefault: isSelected && isDefaultShown,
  });
  const optionsButton = !sound.builtIn && (
    <IconButton
      icon={faEllipsis}
      tone="muted"
      label={t('sounds.options', { name: sound.name })}
      onPress={() => onOpenActions(alarmCount)}
    />
  );
  return (
    <View className="flex-row items-center pl-4 pr-1.5">
      <View className="py-2.5">
        <PreviewButton name={sound.name} {...previewProps} />
        {isStacked && optionsButton}
      </View>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${sound.name}, ${details.spokenText}`}
        className="flex-1 flex-row items-center gap-2 self-stretch py-2.5 pl-3 active:opacity-60"
        onPress={onSelect}
      >
        <View className="flex-1">
          <AppText weight="medium">{sound.name}</AppText>
          <AppText size="secondary" tone="muted">
            {details.text}
          </AppText>
        </View>
        {isSelected && (
          <View className={optionsButton && !isStacked ? '' : 'pr-2.5'}>
            <Icon icon={faCircleCheck} size={22} tone="primary" />
          </View>
        )}
      </Pressable>
      {!isStacked && optionsButton}
    </View>
  );
};

export default SoundRow;
