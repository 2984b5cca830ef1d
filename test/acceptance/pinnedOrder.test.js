import { createAlarm, createUuid } from '../createAlarm';
import {
  getRow,
  listRowLabels,
  renderApp,
  restartApp,
  runAccessibilityAction,
} from '../renderApp';

// e2e/gestures.spec.js repeats this with a real drag.
test('check 11: the order of pinned alarms survives a restart', async () => {
  const services = await renderApp({
    alarms: [
      createAlarm({ label: 'First', pinned: true, pinOrder: 0 }),
      createAlarm({
        id: createUuid(2),
        label: 'Second',
        pinned: true,
        pinOrder: 1,
      }),
    ],
  });

  await runAccessibilityAction(getRow('First'), 'moveDown');
  await restartApp(services);

  expect(listRowLabels()).toEqual(['Second', 'First']);
});
