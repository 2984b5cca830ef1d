import { name as appName } from '../../app.json';
import {
  APP_DIRECTORY,
  MAIN_DIRECTORY,
  listCaptures,
  listMatches,
  readFile,
  readFiles,
} from './androidSources';

const manifest = readFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const appSource = readFiles(APP_DIRECTORY, /\.kt$/);

const listElements = (xml, tagPattern) =>
  listMatches(xml, new RegExp(`<(?:${tagPattern})\\s([^>]*)>`, 'g')).map(
    ([, attributes]) =>
      Object.fromEntries(
        listMatches(attributes, /\w+:(\w+)="([^"]*)"/g).map(match =>
          match.slice(1),
        ),
      ),
  );

const components = listElements(
  manifest,
  'application|activity|service|receiver',
);

const listComponentNames = attributeName =>
  components
    .filter(component => component[attributeName] === 'true')
    .map(component => component.name);

test('the manifest declares exactly the component classes', () => {
  const classNames = appSource
    .split(/^package app\.larkbell/m)
    .flatMap(source =>
      [
        ...source.matchAll(
          /^class (\w+) :\s+\w*(?:Application|Activity|Service|Receiver|WidgetProvider)\(/gm,
        ),
      ].map(match => `${source.split('\n')[0]}.${match[1]}`),
    );
  expect(components.map(component => component.name).sort()).toEqual(
    classNames.sort(),
  );
});

test('the main activity starts the registered component', () => {
  expect(
    listCaptures(appSource, /getMainComponentName\(\): String = "(\w+)"/g),
  ).toEqual([appName]);
});

test('only the two entry points are exported', () => {
  expect(listComponentNames('exported')).toEqual([
    '.MainActivity',
    '.voice.SetAlarmActivity',
  ]);
});

test('only the ringing screen shows over the lock screen', () => {
  expect(listComponentNames('showWhenLocked')).toEqual(['.ring.RingActivity']);
});

test('everything that a ring needs runs before the first unlock', () => {
  expect(listComponentNames('directBootAware').sort()).toEqual([
    '.notification.NotificationActionReceiver',
    '.ring.RingActivity',
    '.ring.RingService',
    '.scheduler.EntryReceiver',
    '.scheduler.SystemEventReceiver',
  ]);
});

test.each([
  'scheduler',
  'ring',
  'notification',
  'settings',
  'ui',
  'widget',
  'voice',
])('the %s package does not use React Native', packageName => {
  expect(readFiles(`${APP_DIRECTORY}/${packageName}`, /\.kt$/)).not.toContain(
    'com.facebook',
  );
});

test('a release has no network or storage permission', () => {
  const releaseManifest = readFile(
    'android/app/src/release/AndroidManifest.xml',
  );
  const removedNames = listElements(
    manifest + releaseManifest,
    'uses-permission',
  )
    .filter(permission => permission.node === 'remove')
    .map(permission => permission.name);
  expect(removedNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('backup is off', () => {
  expect(components[0]).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes both kinds of storage',
  section => {
    const rules = readFile(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );
    const [sectionXml] = listCaptures(
      rules,
      new RegExp(`<${section}>(.*)</${section}>`, 'gs'),
    );
    expect(
      listCaptures(sectionXml, /<exclude domain="(\w+)" path="\."/g),
    ).toEqual(
      expect.arrayContaining(['root', 'file', 'device_root', 'device_file']),
    );
  },
);
