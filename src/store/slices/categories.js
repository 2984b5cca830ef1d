import { createSlice } from '@reduxjs/toolkit';
import { PRESET_CATEGORIES } from '../../constants/categories';
import { MAX_CUSTOM_CATEGORY_COUNT } from '../../constants/limits';
import { allDataDeleted } from '../crossSliceActions';

const categoriesSlice = createSlice({
  name: 'categories',
  initialState: PRESET_CATEGORIES,
  reducers: {
    categorySaved(categories, { payload: category }) {
      const index = categories.findIndex(({ id }) => id === category.id);
      categories[index === -1 ? categories.length : index] = category;
    },
    categoryDeleted: (categories, { payload: categoryId }) =>
      categories.filter(category => category.id !== categoryId),
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, () => PRESET_CATEGORIES),
});

export const selectIsCategoryLimitReached = state =>
  state.categories.filter(category => !category.preset).length >=
  MAX_CUSTOM_CATEGORY_COUNT;

export const { categorySaved, categoryDeleted } = categoriesSlice.actions;
export default categoriesSlice.reducer;
