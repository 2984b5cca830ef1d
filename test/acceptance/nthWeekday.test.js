import { screen } from '@testing-library/react-native';
import { press, renderApp, setTime } from '../renderApp';

test('check 4: the 2nd Friday of May 2024 at 08:00 rings on 10 May', async () => {
  const { alarmScheduler } = await renderApp({
    now: '2024-05-01T10:00:00+02:00',
  });

  await press('Create');
  await setTime('08:00');
  await press('Monthly', 'radio');
  await press('Nth weekday', 'radio');
  await press('2nd', 'radio');
  await press('Friday', 'radio');
  expect(screen.getByText(/^Next ring: Fri 10 May, 08:00/)).toBeOnTheScreen();
  await press('Save');

  expect(screen.getByText('Alarm · 2nd Fri monthly')).toBeOnTheScreen();
  expect(Object.values(alarmScheduler.getScheduledTimes())).toEqual([
    '2024-05-10T06:00:00.000Z',
  ]);
});
