import { screen } from '@testing-library/react-native';
import { createAlarm, createUuid } from '../createAlarm';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  getRow,
  launchApp,
  press,
  renderApp,
  runAndSettle,
} from '../renderApp';

const alarms = [createAlarm({ label: 'Tea' })];

test('a widget tap that launches the app opens its alarm', async () => {
  const services = createFakeServices({ alarms });
  services.links.initialUrl = `larkbell://alarm/${alarms[0].id}`;

  await launchApp(services);

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('a link to a deleted alarm shows the list', async () => {
  const { links } = await renderApp({ alarms });
  await press('New alarm');

  await runAndSettle(() => links.open(`larkbell://alarm/${createUuid(9)}`));

  expect(getRow('Tea')).toBeOnTheScreen();
});

test('a voice action with no time opens the editor', async () => {
  const { links } = await renderApp();

  await runAndSettle(() => links.open('larkbell://alarm/new'));

  expect(screen.getByRole('heading', { name: 'New alarm' })).toBeOnTheScreen();
});

test('a link dismisses an open sheet', async () => {
  const { links } = await renderApp({ alarms });
  await press('New alarm');
  await press(/^Category/);

  await runAndSettle(() => links.open(`larkbell://alarm/${alarms[0].id}`));

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});
