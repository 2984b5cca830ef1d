import { createNumberedCategories } from '../../test/screens/categories/createCategories';
import { createState, scrollToText, tapRadio, typeText } from './createState';
import { LONGEST_TEXT, SAMPLES } from './samplePhones';

const CATEGORY_LIMIT = { categories: createNumberedCategories() };

export const CATEGORY_STATES = {
  categories: createState(SAMPLES, 'Categories'),
  'categories-empty': createState({}, 'Categories'),
  'categories-longest-text': createState(
    LONGEST_TEXT,
    'Categories',
    scrollToText('New category'),
  ),
  'categories-limit': createState(
    CATEGORY_LIMIT,
    'Categories',
    scrollToText('New category'),
  ),
  'categories-sheet-limit': createState(
    CATEGORY_LIMIT,
    'New alarm',
    /^Category,/,
    scrollToText('New category'),
  ),
  'category-new': createState({}, 'Categories', /^New category/),
  'category-edit': createState(SAMPLES, 'Categories', /^Garden/),
  'category-preset': createState(SAMPLES, 'Categories', /^Work/),
  'category-longest-text': createState(
    LONGEST_TEXT,
    'Categories',
    /^Wednesday/,
  ),
  'category-error': createState(
    {},
    'Categories',
    /^New category/,
    typeText(' work'),
    'Save',
  ),
  'category-delete': createState(
    SAMPLES,
    'Categories',
    /^Garden/,
    'Delete category',
  ),
  'category-discard': createState(
    {},
    'Categories',
    /^New category/,
    tapRadio('Paw'),
    'Cancel',
  ),
};
