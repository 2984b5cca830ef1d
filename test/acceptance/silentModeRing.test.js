import { MINUTE_MS } from '../../src/constants/time';
import { closeApp, press, renderApp, setTime } from '../renderApp';

// Silent mode, Focus and the lock screen are the system's part, and need a phone.
test('check 7: an alarm due in 1 minute reaches the system with its sound and rings with the app closed', async () => {
  const { alarmScheduler, clock } = await renderApp({
    now: '2024-05-13T10:00:00+02:00',
  });
  await press('Create');
  await setTime('10:01');
  await press(/^Sound,/);
  await press(/^Glass Bells/, 'radio');
  await press('Back');
  await press('Save');
  closeApp();

  await clock.advanceBy(MINUTE_MS);

  const fireAt = Date.parse('2024-05-13T10:01:00+02:00');
  const soundUri = 'builtin:glass_bells.wav';
  expect(alarmScheduler.calls).toContainEqual({
    methodName: 'schedule',
    args: [expect.any(String), fireAt, soundUri],
  });
  expect(alarmScheduler.system.ringHistory).toMatchObject([
    { at: fireAt, soundUri },
  ]);
});
