import { recordRenders } from './recordRenders';
import { createAlarm, createUuid } from '../createAlarm';
import { renderApp } from '../renderApp';
import { toggleAlarm } from '../scenarios/queries';

test('a toggle that moves its row does not render the toolbar', async () => {
  await renderApp({
    alarms: [6, 7].map(hour =>
      createAlarm({ id: createUuid(hour), label: `Alarm ${hour}`, hour }),
    ),
  });

  const commits = await recordRenders(() => toggleAlarm('Alarm 6'));

  const names = commits.flat().map(({ name }) => name);
  expect(names).toContain('AlarmList');
  expect(names).not.toContain('Toolbar');
});
