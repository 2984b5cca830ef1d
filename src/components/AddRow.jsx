import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** The row of a RowGroup that adds an item. `markSize` matches the other rows' tiles. */
const AddRow = ({ title, subtitle, markSize = 32, disabled, onPress }) => {
  const tone = disabled ? 'muted' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      disabled={disabled}
      className="min-h-[54px] flex-row items-center gap-3 px-4 py-2.5 active:bg-control"
      onPress={onPress}
    >
      <View
        className={`items-center justify-center rounded-full border border-dashed ${disabled ? 'border-muted' : 'border-primary'}`}
        style={{ width: markSize, height: markSize }}
      >
        <Icon icon={faPlus} size={14} tone={tone} />
      </View>
      <View className="flex-1">
        <AppText weight="semibold" tone={tone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText size="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
    </Pressable>
  );
};

export default AddRow;
