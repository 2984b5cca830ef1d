import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../renderApp';

test('check 3: a monthly alarm for day 31 rings on 30 April', async () => {
  const { alarmScheduler } = await renderApp({
    now: '2024-04-10T10:00:00+02:00',
  });

  await press('Create');
  await press('Monthly', 'radio');
  await press('Day 31', 'radio');
  expect(screen.getByText(/^Next ring: Tue 30 Apr, 07:00/)).toBeOnTheScreen();
  await press('Save');

  expect(Object.values(alarmScheduler.getScheduledTimes())).toEqual([
    '2024-04-30T05:00:00.000Z',
  ]);
});
