import { screen } from '@testing-library/react-native';
import { press, renderApp, setTime } from '../renderApp';

test('check 2: every 2 days from 1 March at 09:00, created at 10:00, rings on 3 March', async () => {
  const { alarmScheduler } = await renderApp({
    now: '2024-03-01T10:00:00+01:00',
  });

  await press('Create');
  await setTime('09:00');
  await press('Interval', 'radio');
  expect(screen.getByLabelText('Interval length')).toHaveDisplayValue('2');
  expect(
    screen.getByRole('button', { name: 'Starts, Today' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Next ring: Sun 3 Mar, 09:00 (in 1 d 23 h)'),
  ).toBeOnTheScreen();
  await press('Save');

  expect(Object.values(alarmScheduler.getScheduledTimes())).toEqual([
    '2024-03-03T08:00:00.000Z',
  ]);
});
