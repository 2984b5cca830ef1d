import { useTranslation } from 'react-i18next';
import CategoryTile from '../../../components/CategoryTile';
import ListRow from '../../../components/ListRow';
import { useAlarmCount } from '../../../hooks/useAlarmCount';
import { useLargeText } from '../../../hooks/useStatus';

export const CATEGORY_TILE_SIZE = 40;

/** `category` is undefined for "Uncategorised". */
const CategoryRow = ({ category, onPress }) => {
  const { t } = useTranslation();
  const alarmCount = useAlarmCount('categoryId', category?.id ?? null);
  // At large text sizes "Uncategorised" needs the tile's width to stay on one line.
  const hasTile = !useLargeText() || Boolean(category);
  const title = category?.name ?? t('common.uncategorised');
  const subtitle = t('categories.alarmCount', { count: alarmCount });
  return (
    <ListRow
      accessible
      leading={
        hasTile && (
          <CategoryTile category={category} size={CATEGORY_TILE_SIZE} />
        )
      }
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
};

export default CategoryRow;
