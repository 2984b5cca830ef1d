import { fireEvent, screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../../createAlarm';
import {
  getRow,
  press,
  renderApp,
  restartApp,
  runAndSettle,
  typeText,
} from '../../renderApp';
import {
  GARDEN_ID,
  createCategories,
  createNumberedCategories,
} from './createCategories';

const GARDEN = {
  categories: createCategories(),
  alarms: [
    createAlarm({ label: 'Water', categoryId: GARDEN_ID }),
    createAlarm({ id: createUuid(2), label: 'Ferry' }),
  ],
};

const openCategories = async options => {
  const services = await renderApp(options);
  await press('Categories');
  return services;
};

const saveName = async name => {
  await typeText('Name', name);
  await press('Save');
};

const getButton = name => screen.getByRole('button', { name });

test('each category shows its alarm count', async () => {
  await openCategories(GARDEN);

  expect(getButton('Garden, 1 alarm')).toBeOnTheScreen();
  expect(getButton('Work, No alarms')).toBeOnTheScreen();
  expect(screen.getAllByText('1 alarm')).toHaveLength(2);
});

test('a new category keeps its name, color and icon after a restart', async () => {
  const services = await openCategories();
  await press(/^New category/);
  await press('Teal', 'radio');
  await press('Paw', 'radio');
  await saveName('  Dog   walks ');

  await restartApp(services);
  await press('Categories');
  await press('Dog walks, No alarms');

  expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Paw' })).toBeChecked();
});

test.each([
  ['', 'Enter a name'],
  [' \u200B ', 'Enter a name'],
  [' wake  UP ', 'Another category has this name'],
  ['uncategorised', 'Another category has this name'],
  ['a'.repeat(25), 'Use a shorter name'],
])('the name %j is refused and stays typed', async (name, message) => {
  await openCategories();
  await press(/^New category/);

  await saveName(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name').props.value).toBe(name);
});

test('a double tap on Save makes one category', async () => {
  await openCategories();
  await press(/^New category/);
  await typeText('Name', 'Garden');
  const saveButton = getButton('Save');

  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(screen.getAllByRole('button', { name: /^Garden/ })).toHaveLength(1);
});

test('a preset can be renamed, and still cannot be deleted', async () => {
  await openCategories();
  await press(/^Work/);

  await saveName('WORK');
  await press('WORK, No alarms');

  expect(screen.getByDisplayValue('WORK')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete category' })).toBeNull();
});

test('Cancel asks before it discards a typed name', async () => {
  await openCategories();
  await press(/^New category/);
  await typeText('Name', 'Garden');

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Garden')).toBeOnTheScreen();
});

test('the 50th custom category is the last', async () => {
  await openCategories({ categories: createNumberedCategories(49) });

  await press(/^New category/);
  await saveName('Garden');

  expect(getButton(/^New category, You have 50/)).toBeDisabled();
});

test('a cancelled delete keeps the category', async () => {
  await openCategories(GARDEN);
  await press(/^Garden/);

  await press('Delete category');
  await press('Cancel');
  await press('Cancel');

  expect(getButton('Garden, 1 alarm')).toBeOnTheScreen();
});

test('deleting the category that filters the list returns the list to All', async () => {
  await renderApp(GARDEN);
  await press('Garden', 'radio');

  await press('Categories');
  await press(/^Garden/);
  await press('Delete category');
  await press('Delete');
  await press('Back');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(getRow('Ferry')).toBeOnTheScreen();
});

test('a category created from the alarm editor is chosen, and the edits stay', async () => {
  await renderApp();
  await press('New alarm');
  await typeText('Label', 'Water');

  await press(/^Category,/);
  await press('New category');
  await saveName('Garden');

  expect(getButton('Category, Garden')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Water')).toBeOnTheScreen();
});
