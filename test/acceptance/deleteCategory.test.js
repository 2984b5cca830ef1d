import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../createAlarm';
import { getRow, press, renderApp } from '../renderApp';
import {
  GARDEN_ID,
  createCategories,
} from '../screens/categories/createCategories';

const LABELS = ['Water', 'Weed', 'Mow'];

test('check 9: the 3 alarms of a deleted category show as Uncategorised', async () => {
  await renderApp({
    categories: createCategories(),
    alarms: LABELS.map((label, index) =>
      createAlarm({ id: createUuid(index), label, categoryId: GARDEN_ID }),
    ),
  });

  await press('Categories');
  await press('Garden, 3 alarms');
  await press('Delete category');
  expect(
    screen.getByText(/^Its 3 alarms move to Uncategorised/),
  ).toBeOnTheScreen();
  await press('Delete');
  await press('Back');
  await press('Uncategorised', 'radio');

  for (const label of LABELS) {
    expect(getRow(label)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('radio', { name: 'Garden' })).toBeNull();
});
