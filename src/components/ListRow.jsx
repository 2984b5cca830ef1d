import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../hooks/useStatus';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';

const CHEVRON = <Icon icon={faChevronRight} size={12} tone="muted" />;

/**
 * A row of a RowGroup. `leading` replaces the tile of `icon`. With `onPress` it
 * is a button and ends in a chevron, unless `trailing` says otherwise. A
 * `control` sits where `value` would, and both move below the title at large
 * text sizes.
 */
const ListRow = ({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  title,
  subtitle,
  value,
  control,
  onPress,
  trailing = onPress && CHEVRON,
  ...props
}) => {
  const isStacked = useLargeText();
  const content = (
    <>
      {leading}
      <View
        className={`flex-1 ${isStacked ? 'gap-1' : 'flex-row items-center gap-3'}`}
      >
        <View className={isStacked ? '' : 'shrink grow py-1'}>
          <AppText tone={tone === 'danger' ? 'danger' : 'ink'}>{title}</AppText>
          {Boolean(subtitle) && (
            <AppText size="secondary" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText
            tone="muted"
            numberOfLines={isStacked ? undefined : 1}
            className={isStacked ? '' : 'max-w-[60%]'}
          >
            {value}
          </AppText>
        )}
        {control}
      </View>
      {trailing}
    </>
  );
  const rowClass = 'min-h-[54px] flex-row items-center gap-3 px-4 py-[5px]';
  return onPress ? (
    <Pressable
      role="button"
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      className={`${rowClass} active:bg-control`}
      onPress={onPress}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View className={rowClass} {...props}>
      {content}
    </View>
  );
};

export default ListRow;
