import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../hooks/useStatus';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconButton from './IconButton';
import IconTile from './IconTile';

/** A card about a problem. It leads somewhere (`onPress`) or closes (`onDismiss`). */
const Notice = ({
  icon,
  tone = 'danger',
  title,
  message,
  onPress,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const isTextLarge = useLargeText();
  const content = (
    <>
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
      <View className="flex-1">
        <AppText weight="semibold">{title}</AppText>
        <AppText size="secondary" tone="muted">
          {message}
        </AppText>
      </View>
    </>
  );
  return (
    <Card className="mb-3 overflow-hidden">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={`${title}, ${message}`}
          className="flex-row items-center gap-3 px-4 py-3 active:bg-control"
          onPress={onPress}
        >
          {content}
          <Icon icon={faChevronRight} size={12} tone="muted" />
        </Pressable>
      ) : (
        <View className="flex-row items-center gap-3 py-3 pl-4 pr-1">
          {content}
          <IconButton
            icon={faXmark}
            tone="muted"
            label={`${t('notices.dismiss')}: ${title}`}
            onPress={onDismiss}
          />
        </View>
      )}
    </Card>
  );
};

export default Notice;
