import { screen } from '@testing-library/react-native';
import { createAlarm } from '../../createAlarm';
import { createWavBytes } from '../../createAudioBytes';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  launchApp,
  press,
  restartApp,
  runAndSettle,
  typeText,
} from '../../renderApp';
import { createCategories } from '../categories/createCategories';
import { createSound } from '../sounds/createSound';

let services;

const confirmDeletion = async (text = 'DELETE') => {
  await press('Delete all data');
  await typeText('Type DELETE', text);
  await press('Delete all');
};

const countScheduledAlarms = () =>
  Object.keys(services.alarmScheduler.getScheduledTimes()).length;

beforeEach(async () => {
  services = createFakeServices({
    alarms: [createAlarm({ label: 'Ferry', soundId: 'harbour' })],
    categories: createCategories(),
    sounds: [createSound()],
  });
  services.soundImporter.files.set('harbour.wav', createWavBytes());
  services.storage.set('backup.alarms.1', '{"label":"Ferry');
  await launchApp(services);
  await press('Settings');
});

test('it returns to the first-run list', async () => {
  await confirmDeletion();

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('it leaves no system alarm, file, record or backup', async () => {
  await confirmDeletion();

  const remainingData = JSON.stringify([
    [...services.storage.values],
    services.alarmScheduler.system.state,
  ]);
  expect(remainingData).not.toMatch(/Ferry|Garden|harbour|backup/);
  expect(countScheduledAlarms()).toBe(0);
  expect(services.soundImporter.getFileNames()).toEqual([]);
});

test('an alarm created afterwards is stored', async () => {
  await confirmDeletion();
  await press('Create');
  await press('Save');

  await restartApp(services);

  expect(screen.queryByText('No alarms yet')).toBeNull();
  expect(countScheduledAlarms()).toBe(1);
});

test('the word may have any case and outer spaces', async () => {
  await confirmDeletion(' Delete ');

  expect(countScheduledAlarms()).toBe(0);
});

test.each(['', 'yes'])('the text %j deletes nothing', async text => {
  await confirmDeletion(text);

  expect(screen.getByText(/^Type the word DELETE/)).toBeOnTheScreen();
  expect(countScheduledAlarms()).toBe(1);
});

test('the row is busy while the system is slow', async () => {
  const resumeCall = services.alarmScheduler.delayNextCall('clearData');

  await confirmDeletion();
  expect(screen.getByRole('button', { name: 'Deleting…' })).toBeDisabled();
  await runAndSettle(resumeCall);

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test.each([
  ['system alarms', () => services.alarmScheduler.failNextCall('clearData')],
  [
    'files',
    () =>
      jest
        .spyOn(services.soundImporter, 'deleteFilesExcept')
        .mockRejectedValueOnce(new Error('EIO')),
  ],
  [
    'storage',
    () =>
      jest.spyOn(services.storage, 'clearAll').mockImplementationOnce(() => {
        throw new Error('EIO');
      }),
  ],
])(
  'a failure to clear the %s is shown and can be retried',
  async (_, failOnce) => {
    failOnce();

    await confirmDeletion();
    await press(/^Not everything was deleted/);

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(countScheduledAlarms()).toBe(0);
    expect(services.soundImporter.getFileNames()).toEqual([]);
    expect(services.storage.getString('backup.alarms.1')).toBeUndefined();
  },
);
