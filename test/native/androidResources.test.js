import path from 'node:path';
import { createVectorFiles } from '../../scripts/android/createVectorFiles';
import { CATEGORY_ICONS } from '../../src/constants/categoryIcons';
import { BUILT_IN_SOUNDS } from '../../src/constants/sounds';
import {
  APP_DIRECTORY,
  MAIN_DIRECTORY,
  hasFile,
  listCaptures,
  listFiles,
  listMatches,
  readFile,
  readFiles,
} from './androidSources';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const REMOTE_VIEWS_TAGS = [
  'Chronometer',
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
  'include',
];

const appSource = readFiles(APP_DIRECTORY, /\.kt$/);
// React Native's text field background refers to AppCompat's resources.
const xmlSource = readFiles(MAIN_DIRECTORY, /(?<!rn_edit_text_material)\.xml$/);
const fontCopies = listMatches(
  readFile('android/app/assets.gradle'),
  /"(font\/\w+)\.ttf": "(.+)"/g,
);

/** Resources are written `type/name`. */
const toResources = matches =>
  matches.map(([, type, name]) => `${type}/${name}`);

const definedResources = [
  ...listFiles(RESOURCE_DIRECTORY, /res\/(?!values|raw)[\w-]+\/\w+\.\w+$/).map(
    file => {
      const [type] = path.basename(path.dirname(file)).split('-');
      return `${type}/${path.parse(file).name}`;
    },
  ),
  ...toResources(
    listMatches(
      readFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/),
      /<(string|plurals|color|dimen|style) name="(\w+)"/g,
    ),
  ),
  ...fontCopies.map(match => match[1]),
];
const definedIds = toResources(listMatches(xmlSource, /@\+(id)\/(\w+)/g));

const referencedResources = [
  ...toResources(listMatches(appSource, /\bR\.(\w+)\.(\w+)/g)),
  ...toResources(listMatches(xmlSource, /@([a-z]+)\/(\w+)/g)),
];

test('every referenced resource exists', () => {
  const existingResources = [...definedResources, ...definedIds];
  expect(
    referencedResources.filter(
      resource => !existingResources.includes(resource),
    ),
  ).toEqual([]);
});

test('every resource is referenced', () => {
  expect(
    definedResources.filter(
      resource => !referencedResources.includes(resource),
    ),
  ).toEqual([]);
});

test('every category icon has a drawable', () => {
  const mappings = listMatches(
    readFile(`${APP_DIRECTORY}/ui/CategoryIcons.kt`),
    /"(.+)" -> R\.drawable\.(\w+)/g,
  );
  const drawnKeys = mappings
    .filter(([, , name]) => definedResources.includes(`drawable/${name}`))
    .map(([, key]) => key);
  expect(drawnKeys).toEqual(Object.keys(CATEGORY_ICONS));
});

test('the generated vectors are up to date', () => {
  const staleFiles = createVectorFiles()
    .filter(([file, content]) => readFile(file) !== content)
    .map(([file]) => file);
  expect(staleFiles).toEqual([]);
});

test.each(BUILT_IN_SOUNDS)('sound $id can become a raw resource', ({ id }) => {
  expect(id).toMatch(/^[a-z][a-z0-9_]*$/);
  expect(hasFile(`assets/sounds/${id}.wav`)).toBe(true);
});

test('every font that Gradle copies exists', () => {
  expect(
    fontCopies
      .map(match => match[2])
      .filter(file => !hasFile(`assets/${file}`)),
  ).toEqual([]);
});

test('widget layouts use only views that RemoteViews supports', () => {
  const layouts = readFiles(`${RESOURCE_DIRECTORY}/layout`, /widget_\w+\.xml$/);
  expect(
    listCaptures(layouts, /<([\w.]+)/g).filter(
      tag => !REMOTE_VIEWS_TAGS.includes(tag),
    ),
  ).toEqual([]);
});

test('all text in layouts and the manifest comes from string resources', () => {
  const values = listCaptures(
    xmlSource,
    /android:(?:text|label|description|contentDescription)="([^"]*)"/g,
  );
  expect(values.filter(value => !value.startsWith('@string/'))).toEqual([]);
});
