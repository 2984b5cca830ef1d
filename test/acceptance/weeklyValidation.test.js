import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../renderApp';

test('check 5: a weekly alarm with no days cannot be saved', async () => {
  const { storage } = await renderApp();
  await press('Create');
  await press('Weekly', 'radio');
  expect(screen.queryByText('Choose at least one day')).toBeNull();

  await press('Save');

  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  expect(storage.getString('alarms')).toBeUndefined();
});
