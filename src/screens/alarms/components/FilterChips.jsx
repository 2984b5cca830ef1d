import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import { getCategoryIcon } from '../../../constants/categoryIcons';
import { useSurfaceClass } from '../../../hooks/useSurfaceClass';
import { useCategoryColor } from '../../../hooks/useTheme';
import {
  ALL_FILTER,
  PINNED_FILTER,
  UNCATEGORISED_FILTER,
  selectCategory,
} from '../../../store/selectors';

const FIXED_CHIPS = {
  [ALL_FILTER]: { labelKey: 'list.all' },
  [PINNED_FILTER]: { labelKey: 'list.pinned', icon: faThumbtack },
  [UNCATEGORISED_FILTER]: {
    labelKey: 'common.uncategorised',
    icon: getCategoryIcon(),
  },
};

const Chip = ({ filter, isSelected, onPress }) => {
  const { t } = useTranslation();
  const category = useSelector(state => selectCategory(state, filter));
  const color = useCategoryColor(category?.colorHex);
  const surfaceClass = useSurfaceClass();
  const icon = category ? getCategoryIcon(category) : FIXED_CHIPS[filter]?.icon;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      className={`min-h-11 flex-row items-center gap-2 rounded-full border px-4 ${isSelected ? 'border-primary bg-primary' : `border-edge ${surfaceClass}`}`}
      onPress={onPress}
    >
      {icon && (
        <Icon
          icon={icon}
          size={14}
          tone="on-primary"
          color={isSelected ? undefined : color}
        />
      )}
      <AppText
        size="secondary"
        weight="semibold"
        tone={isSelected ? 'on-primary' : 'ink'}
      >
        {category?.name ?? t(FIXED_CHIPS[filter]?.labelKey)}
      </AppText>
    </PressableScale>
  );
};

const FilterChips = ({ filters, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('list.filters')}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pb-1 pt-4"
    >
      {filters.map(filter => (
        <Chip
          key={filter}
          filter={filter}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
};

export default memo(FilterChips);
