import {
  ALARM_EVENT_TYPES,
  MISSED_REASONS,
} from '../../src/constants/scheduler';
import { CORE_SOURCES, listCaptures, listFiles, readText } from './iosFiles';

const bridgeSource = readText('ios/Larkbell/Bridge/AlarmScheduler.m');
const swiftSource = readText('ios/Larkbell/Bridge/AlarmScheduler.swift');
const servicesSource = listFiles('src/services', /\.jsx?$/)
  .map(readText)
  .join('\n');

const PROMISE_LABELS = ['resolve', 'reject'];

const bridgeMethods = [
  ...bridgeSource.matchAll(/^RCT_EXTERN(\w+)\(([^]*?)\)$/gm),
].map(([, macroSuffix, signature]) => {
  const labels = listCaptures(signature, /(\w+):\(/g);
  const isSynchronous = macroSuffix.includes('SYNCHRONOUS');
  return {
    name: labels[0] ?? signature,
    selector: labels.map(label => `${label}:`).join('') || signature,
    parameterCount: labels.length - (isSynchronous ? 0 : PROMISE_LABELS.length),
    isSynchronous,
  };
});

/** The methods in the tables of `section`, as `name/parameterCount`. */
const listDocumentedMethods = section =>
  [...section.matchAll(/^\| `(\w+)\((.*?)\)`/gm)]
    .map(
      ([, name, parameters]) =>
        `${name}/${parameters.split(',').filter(Boolean).length}`,
    )
    .sort();

const listEnumCases = (filePath, enumName) =>
  readText(`${CORE_SOURCES}/${filePath}`)
    .match(new RegExp(`enum ${enumName}\\b.*\\n\\s*case (.*)`))[1]
    .split(', ');

describe('the iOS AlarmScheduler module', () => {
  it('has one name in JavaScript, the bridge file and Swift', () => {
    const [name] = listCaptures(servicesSource, /NativeModules\.(\w+)/g);

    expect(bridgeSource).toContain(`RCT_EXTERN_MODULE(${name}, `);
    expect(swiftSource).toContain(`@objc(${name})\nfinal class ${name}`);
  });

  it('exports exactly the methods that the services call', () => {
    const calledNames = listCaptures(servicesSource, /nativeModule\.(\w+)\(/g);

    expect(new Set(bridgeMethods.map(({ name }) => name))).toEqual(
      new Set(calledNames),
    );
  });

  it('implements every exported selector in Swift', () => {
    const selectors = listCaptures(swiftSource, /@objc\(([\w:]+)\)\s+func/g);

    expect(selectors).toEqual(bridgeMethods.map(({ selector }) => selector));
  });

  it.each([
    ['promise', false],
    ['synchronous', true],
  ])('has the documented %s methods and parameters', (_, isSynchronous) => {
    const sections = readText('docs/native-interface.md').split(
      'These return synchronously',
    );
    const exportedMethods = bridgeMethods
      .filter(method => method.isSynchronous === isSynchronous)
      .map(({ name, parameterCount }) => `${name}/${parameterCount}`)
      .sort();

    expect(exportedMethods).toEqual(
      listDocumentedMethods(sections[Number(isSynchronous)]),
    );
  });

  it('supports every alarm event type', () => {
    expect(
      listEnumCases('Contract/AlarmEvent.swift', 'AlarmEventType'),
    ).toEqual(ALARM_EVENT_TYPES);
  });

  it('supports the other event that a service listens to', () => {
    expect(listCaptures(swiftSource, /let \w+Event = "(\w+)"/g)).toEqual(
      listCaptures(servicesSource, /addNativeListener\('(\w+)'/g),
    );
  });

  it('logs only miss reasons that JavaScript knows', () => {
    expect(MISSED_REASONS).toEqual(
      expect.arrayContaining(
        listEnumCases('Contract/AlarmEvent.swift', 'MissReason'),
      ),
    );
  });
});
