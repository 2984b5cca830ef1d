import * as limits from '../../src/constants/limits';
import {
  ALARM_EVENT_TYPES,
  RING_WARNINGS,
} from '../../src/constants/scheduler';
import { DEFAULT_SOUND_ID } from '../../src/constants/sounds';
import { MINUTE_MS, OVERDUE_LIMIT_MS } from '../../src/constants/time';
import {
  APP_DIRECTORY,
  CORE_DIRECTORY,
  listCaptures,
  listFiles,
  listMatches,
  readFile,
  readFiles,
} from './androidSources';

const EMITTER_METHOD_NAMES = ['addListener', 'removeListeners'];
const BRIDGE_TYPES = [
  'String',
  'String?',
  'Double',
  'ReadableArray',
  'Promise',
];

const appSource = readFiles(APP_DIRECTORY, /\.kt$/);
const coreSource = readFiles(CORE_DIRECTORY, /\.kt$/);
const servicesSource = readFiles('src/services', /\.jsx?$/);
const contract = readFile('docs/native-interface.md');

const splitList = text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);

const kotlinMethods = listMatches(
  readFile(`${APP_DIRECTORY}/bridge/AlarmSchedulerModule.kt`),
  /@ReactMethod(\(isBlockingSynchronousMethod = true\))?\s+fun (\w+)\(([^)]*)\)(.*)/g,
).map(([, synchronousMarker, name, parameters, signatureEnd]) => ({
  name,
  isSynchronous: Boolean(synchronousMarker),
  parameterTypes: splitList(parameters).map(item => item.split(': ')[1]),
  returnsUnit: signatureEnd === ' {',
}));

const listJsonNames = enumName => {
  const [[body]] = listMatches(
    coreSource,
    new RegExp(`enum class ${enumName}\\b[^}]*`, 'g'),
  );
  return listCaptures(body, /"(\w+)"/g);
};

const getConstant = (source, name) =>
  listCaptures(source, new RegExp(`const val ${name} = "?([^"\\n]*)`, 'g'))[0];

describe('methods', () => {
  test('JavaScript and Kotlin use the same module name', () => {
    expect(listCaptures(servicesSource, /NativeModules\.(\w+)/g)).toEqual([
      getConstant(appSource, 'MODULE_NAME'),
    ]);
  });

  test('Kotlin exports exactly the methods that JavaScript calls', () => {
    const calledNames = listCaptures(
      servicesSource,
      /nativeModule\s*\.(\w+)\(/g,
    );
    expect(kotlinMethods.map(method => method.name).sort()).toEqual(
      [...calledNames, ...EMITTER_METHOD_NAMES].sort(),
    );
  });

  test.each(
    kotlinMethods.filter(({ name }) => !EMITTER_METHOD_NAMES.includes(name)),
  )(
    '$name has the parameters of the contract',
    ({ name, isSynchronous, parameterTypes }) => {
      const [row] = listMatches(
        contract,
        new RegExp(`^\\| \`${name}\\((.*?)\\)\``, 'gm'),
      );
      expect({
        isSynchronous,
        hasPromise: parameterTypes.at(-1) === 'Promise',
        argumentCount: parameterTypes.filter(type => type !== 'Promise').length,
      }).toEqual({
        isSynchronous: row.index > contract.indexOf('return synchronously'),
        hasPromise: !isSynchronous,
        argumentCount: splitList(row[1]).length,
      });
    },
  );

  test('every signature is one that the interop layer accepts', () => {
    const rejectedMethods = kotlinMethods.filter(
      ({ isSynchronous, parameterTypes, returnsUnit }) =>
        returnsUnit === isSynchronous ||
        parameterTypes.some(type => !BRIDGE_TYPES.includes(type)),
    );
    expect(rejectedMethods).toEqual([]);
  });
});

describe('shared names and values', () => {
  test('the event types agree', () => {
    expect(listJsonNames('EventType')).toEqual([...ALARM_EVENT_TYPES].sort());
  });

  test('the clock listens to the event that Kotlin emits', () => {
    expect(readFile('src/services/clock.js')).toContain(
      `'${getConstant(coreSource, 'CLOCK_CHANGED_EVENT')}'`,
    );
  });

  test('the ring warnings agree', () => {
    expect(listJsonNames('RingWarning')).toEqual([...RING_WARNINGS].sort());
  });

  test.each(['PermissionStatus', 'MissedReason', 'ErrorCode'])(
    'the contract names every %s',
    enumName => {
      expect(
        listJsonNames(enumName).filter(
          name => !contract.includes(`\`${name}\``),
        ),
      ).toEqual([]);
    },
  );

  test.each(['MAX_ALARM_COUNT', 'MAX_LABEL_LENGTH', 'DEFAULT_SNOOZE_MINUTES'])(
    '%s agrees',
    name => {
      expect(Number(getConstant(coreSource, name))).toBe(limits[name]);
    },
  );

  test('the overdue limit agrees', () => {
    expect(getConstant(coreSource, 'OVERDUE_LIMIT_MS')).toBe(
      `${OVERDUE_LIMIT_MS / MINUTE_MS} * MINUTE_MS`,
    );
  });

  test('the fallback sound agrees', () => {
    expect(getConstant(coreSource, 'DEFAULT_SOUND_NAME')).toBe(
      DEFAULT_SOUND_ID,
    );
  });
});

test('every import of our own Kotlin code has a declaration in that package', () => {
  const declaredNames = [APP_DIRECTORY, CORE_DIRECTORY]
    .flatMap(directory => listFiles(directory, /\.kt$/))
    .map(readFile)
    .flatMap(source => {
      const [packageName] = listCaptures(source, /^package (\S+)/gm);
      const declarations = source.matchAll(
        /^(?:(?:abstract|const|data|enum|sealed) )?(?:class|fun|interface|object|val) (?:\w+\.)?(\w+)/gm,
      );
      return [...declarations].map(match => `${packageName}.${match[1]}`);
    });
  const importedNames = listCaptures(
    appSource,
    /^import (app\.larkbell\.\S+)/gm,
  );
  expect(importedNames.filter(name => !declaredNames.includes(name))).toEqual([
    'app.larkbell.R',
  ]);
});
