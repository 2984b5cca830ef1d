import { CATEGORY_COLORS } from '../constants/categories';
import { validateName } from './names';
import { categorySchema } from './schemas';

const DEFAULT_ICON = 'star';

// Red comes last, since a red form looks like an error.
const SUGGESTED_COLORS = [...CATEGORY_COLORS.slice(1), CATEGORY_COLORS[0]];

/** The values of `category`; a new one gets the first color that none of `categories` has. */
export const createCategoryFormValues = (category, categories) => {
  const unusedColor = SUGGESTED_COLORS.find(({ light }) =>
    categories.every(({ colorHex }) => colorHex !== light),
  );
  return {
    name: category?.name ?? '',
    colorHex: category?.colorHex ?? (unusedColor ?? SUGGESTED_COLORS[0]).light,
    icon: category?.icon ?? DEFAULT_ICON,
  };
};

/** Returns `{ [fieldName]: messageKey }`, empty when `values` can be saved. */
export const validateCategoryFormValues = (values, takenNames) =>
  validateName(values.name, categorySchema, takenNames, 'categories.nameTaken');
