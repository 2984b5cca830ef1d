import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../renderApp';

test('check 1: a fresh install has no alarms, five presets and the built-in sounds', async () => {
  await renderApp({ permission: 'undecided' });
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();

  await press('Categories');
  const rows = screen.getAllByRole('button', { name: /, No alarms$/ });
  expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Wake Up',
    'Work',
    'Exercise',
    'Medication',
    'Rest',
  ]);

  await press('Back');
  await press('Sounds');
  expect(screen.getAllByRole('radio')).toHaveLength(10);
  expect(screen.getByRole('radio', { name: /^First Light/ })).toBeChecked();
});
