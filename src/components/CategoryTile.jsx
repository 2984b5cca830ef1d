import { getCategoryIcon } from '../constants/categoryIcons';
import { useCategoryColor } from '../hooks/useTheme';
import IconTile from './IconTile';

/** `category` is undefined for "Uncategorised". A dimmed tile loses its color. */
const CategoryTile = ({ category, size, isDimmed = false }) => {
  const color = useCategoryColor(isDimmed ? null : category?.colorHex);
  return (
    <IconTile icon={getCategoryIcon(category)} size={size} color={color} />
  );
};

export default CategoryTile;
