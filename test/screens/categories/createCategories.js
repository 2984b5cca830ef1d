import {
  CATEGORY_COLORS,
  PRESET_CATEGORIES,
} from '../../../src/constants/categories';
import { MAX_CUSTOM_CATEGORY_COUNT } from '../../../src/constants/limits';

export const GARDEN_ID = 'custom-0';

/** The stored presets, then a custom category for each of `names`. */
export const createCategories = (names = ['Garden']) => [
  ...PRESET_CATEGORIES,
  ...names.map((name, index) => ({
    id: `custom-${index}`,
    name,
    colorHex: CATEGORY_COLORS[(index + 5) % CATEGORY_COLORS.length].light,
    icon: 'seedling',
    preset: false,
    sortOrder: PRESET_CATEGORIES.length + index,
  })),
];

export const createNumberedCategories = (count = MAX_CUSTOM_CATEGORY_COUNT) =>
  createCategories(
    Array.from({ length: count }, (_, index) => `Plot ${index + 1}`),
  );
