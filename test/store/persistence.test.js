import { PRESET_CATEGORIES } from '../../src/constants/categories';
import { DEFAULT_SOUND_ID } from '../../src/constants/sounds';
import { createAppStore } from '../../src/store/createAppStore';
import { DEFAULT_SETTINGS } from '../../src/store/slices/settings';
import { syncAlarms } from '../../src/store/syncAlarms';
import { saveAlarm } from '../../src/store/thunks/alarms';
import { createAlarm, createUuid } from '../createAlarm';
import { createFakeServices } from '../fakes/createFakeServices';
// What version 1 wrote on users' phones. Never edit it: add a file per version.
import version1 from '../fixtures/storage/version1.json';
import { createFields, createPhone, launchStore } from '../launchStore';

const ALARM_ID = createUuid(1);

/** Version 1's data, with `rawValues` in place of some collections. */
const createServices = (rawValues = {}) => {
  const services = createFakeServices();
  for (const [name, value] of Object.entries(version1)) {
    services.storage.set(name, rawValues[name] ?? JSON.stringify(value));
  }
  return services;
};

const openState = rawValues =>
  createAppStore(createServices(rawValues)).getState();

const listBackups = ({ storage }) =>
  [...storage.values].filter(([key]) => key.startsWith('backup.'));

describe('version 1 data', () => {
  test.each(Object.keys(version1))('opens with all of its %s', name => {
    const state = openState();
    expect(state[name]).toMatchObject(version1[name].data);
    expect(state.status.hasDamagedData).toBe(false);
  });

  test('schedules the rings that it held', async () => {
    const services = createServices();

    await launchStore(services);

    expect(services.alarmScheduler.getScheduledTimes()).toEqual(
      Object.fromEntries(
        version1.alarms.data
          .filter(alarm => alarm.enabled)
          .map(alarm => [alarm.id, alarm.nextFireAt]),
      ),
    );
  });
});

describe('a failed parse', () => {
  test.each([
    '',
    '{"version":1,"data":[{"id',
    'null',
    '[]',
    '{"version":1,"data":{}}',
    '{"version":99,"data":[]}',
  ])(
    'of %j keeps a backup, resets that collection and raises the notice',
    async rawValue => {
      const services = createServices({ alarms: rawValue });

      const { store } = await launchStore(services);

      expect(listBackups(services)).toEqual([
        [`backup.alarms.${services.clock.getNow()}`, rawValue],
      ]);
      expect(store.getState()).toMatchObject({
        alarms: [],
        categories: version1.categories.data,
        status: { hasDamagedData: true },
      });
    },
  );

  test('is reported at one launch only', async () => {
    const services = createServices({ settings: 'damaged' });
    (await launchStore(services)).kill();

    const { store } = await launchStore(services);

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(store.getState().status.hasDamagedData).toBe(false);
  });

  test('leaves the raw value in place while its backup cannot be written', async () => {
    const services = createServices({ alarms: 'damaged' });
    const { storage } = services;
    const setValue = storage.set.bind(storage);
    storage.set = (key, value) => {
      storage.isFull = key.startsWith('backup.');
      setValue(key, value);
    };

    await launchStore(services);

    expect(storage.getString('alarms')).toBe('damaged');
  });

  test.each([
    ['null', null],
    ['text', 'alarm'],
    ...[
      { hour: 24 },
      { minute: '5' },
      { rule: null },
      { rule: { mode: 'yearly' } },
      { rule: { mode: 'weekly', weekdays: [] } },
      { rule: { mode: 'once', date: '2024-02-30' } },
      { rule: { mode: 'once', date: ['2024-02-01'] } },
      {
        rule: {
          mode: 'interval',
          unit: 'day',
          every: 0,
          startDate: '2024-01-01',
        },
      },
      { excludedRanges: [{ kind: 'skip' }] },
      { excludedRanges: [null] },
      { lastFiredKey: 'never' },
    ].map(overrides => [
      JSON.stringify(overrides),
      createAlarm({ id: createUuid(99), ...overrides }),
    ]),
  ])('of one record, %s, costs only that record', (title, record) => {
    const data = [record, ...version1.alarms.data];

    const state = openState({ alarms: JSON.stringify({ version: 1, data }) });

    expect(state.alarms).toEqual(version1.alarms.data);
    expect(state.status.hasDamagedData).toBe(true);
  });

  test('of the categories keeps alarms in the presets and uncategorises the rest', () => {
    const { alarms, categories } = openState({ categories: 'damaged' });

    expect(categories).toEqual(PRESET_CATEGORIES);
    expect(alarms[0].categoryId).toBe(PRESET_CATEGORIES[1].id);
    expect(alarms[1].categoryId).toBeNull();
  });

  test('of the sounds moves their alarms and the setting to the default sound', () => {
    const { alarms, settings } = openState({ sounds: 'damaged' });

    expect(alarms[1].soundId).toBe(DEFAULT_SOUND_ID);
    expect(alarms[2].soundId).toBe('twin_bell');
    expect(settings.defaultSoundId).toBe(DEFAULT_SOUND_ID);
  });
});

describe('a failed write', () => {
  const saveOnFullStorage = async () => {
    const phone = await createPhone();
    phone.storage.isFull = true;
    await phone.run(saveAlarm(ALARM_ID, createFields()));
    return phone;
  };

  test('raises the notice, and the alarm is still scheduled', async () => {
    const phone = await saveOnFullStorage();

    expect(phone.getState().status.hasStorageError).toBe(true);
    expect(phone.alarmScheduler.getScheduledTimes()).toHaveProperty(ALARM_ID);
  });

  test('is repeated once there is space', async () => {
    const phone = await saveOnFullStorage();

    phone.storage.isFull = false;
    await phone.run(syncAlarms());
    expect(phone.getState().status.hasStorageError).toBe(false);

    await phone.restart();
    expect(phone.getState().alarms).toMatchObject([{ id: ALARM_ID }]);
  });

  test('leaves a voice alarm in the log for the next launch', async () => {
    const phone = await createPhone();
    phone.storage.isFull = true;
    const id = phone.alarmScheduler.createByVoice({
      hour: 6,
      minute: 0,
      weekdays: [1],
    });
    await phone.run(syncAlarms());

    phone.storage.isFull = false;
    await phone.restart();

    expect(phone.getState().alarms).toMatchObject([{ id }]);
  });
});
