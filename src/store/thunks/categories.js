import { normalizeName } from '../../domain/names';
import { selectCategory } from '../selectors';
import {
  categorySaved,
  selectIsCategoryLimitReached,
} from '../slices/categories';

/**
 * Updates the category `categoryId`, or appends it if it is new. Returns false
 * at the category limit.
 */
export const saveCategory = (categoryId, fields) => (dispatch, getState) => {
  const state = getState();
  const category = selectCategory(state, categoryId);
  if (!category && selectIsCategoryLimitReached(state)) {
    return false;
  }
  const sortOrders = state.categories.map(({ sortOrder }) => sortOrder);
  dispatch(
    categorySaved({
      id: categoryId,
      preset: false,
      sortOrder: Math.max(...sortOrders) + 1,
      ...category,
      ...fields,
      name: normalizeName(fields.name),
    }),
  );
  return true;
};
