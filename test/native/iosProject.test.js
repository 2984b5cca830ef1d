import { parse } from '@bacons/xcode/json';
import path from 'path';
import { name as appName } from '../../app.json';
import { BUILT_IN_SOUNDS } from '../../src/constants/sounds';
import {
  CORE_SOURCES,
  listCaptures,
  listFiles,
  readBytes,
  readPlistValues,
  readText,
} from './iosFiles';

const APP = 'Larkbell';
const EXTENSION = 'LarkbellWidgets';
const APP_PLIST = `ios/${APP}/Info.plist`;

const { objects, rootObject } = parse(
  readText('ios/Larkbell.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

/** `[id, path from the project root]` for `id` and everything in its group. */
const listPaths = (id, parentPath) => {
  const ownPath = path.posix.join(parentPath, objects[id].path ?? '');
  const childIds = objects[id].children ?? [];
  return [
    [id, ownPath],
    ...childIds.flatMap(childId => listPaths(childId, ownPath)),
  ];
};
const pathsById = new Map(listPaths(project.mainGroup, 'ios'));

const getTarget = name =>
  project.targets.map(id => objects[id]).find(target => target.name === name);

const listBuildFiles = (targetName, phaseType) =>
  getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .filter(phase => phase.isa === `PBX${phaseType}BuildPhase`)
    .flatMap(phase => phase.files.map(id => objects[id]));

const listBuildPaths = (targetName, phaseType) =>
  listBuildFiles(targetName, phaseType)
    .map(file => pathsById.get(file.fileRef))
    .sort();

/** The Debug and Release settings of a target, over those of the project. */
const listBuildSettings = targetName => {
  const listConfigurations = owner =>
    objects[owner.buildConfigurationList].buildConfigurations.map(
      id => objects[id],
    );
  return listConfigurations(getTarget(targetName)).map(configuration => ({
    ...listConfigurations(project).find(
      ({ name }) => name === configuration.name,
    ).buildSettings,
    ...configuration.buildSettings,
  }));
};

const listFontPaths = targetName =>
  readPlistValues(`ios/${targetName}/Info.plist`, 'UIAppFonts').map(
    fileName => `assets/fonts/${fileName}`,
  );

describe.each([APP, EXTENSION])('the %s target', targetName => {
  it('compiles its own and the shared sources, and no others', () => {
    const expectedPaths = [targetName, 'Shared'].flatMap(directory =>
      listFiles(`ios/${directory}`, /\.(swift|m)$/),
    );

    expect(listBuildPaths(targetName, 'Sources')).toEqual(expectedPaths);
  });

  it('links the core package', () => {
    const productNames = listBuildFiles(targetName, 'Frameworks')
      .filter(file => file.productRef)
      .map(file => objects[file.productRef].productName);

    expect(productNames).toEqual(['LarkbellCore']);
    expect([...pathsById.values()]).toContain('ios/LarkbellCore');
  });

  it('builds for iPhone on iOS 26.1', () => {
    const expected = expect.objectContaining({
      IPHONEOS_DEPLOYMENT_TARGET: 26.1,
      TARGETED_DEVICE_FAMILY: 1,
      INFOPLIST_FILE: `${targetName}/Info.plist`,
    });

    expect(listBuildSettings(targetName)).toEqual([expected, expected]);
  });

  it('signs and reads the App Group of the build setting', () => {
    const [plistKey] = listCaptures(
      readText('ios/Shared/AppGroup.swift'),
      /infoPlistKey = "(\w+)"/g,
    );

    for (const settings of listBuildSettings(targetName)) {
      expect(settings.LARKBELL_APP_GROUP).toMatch(/^group\./);
      expect([
        ...readPlistValues(`ios/${settings.INFOPLIST_FILE}`, plistKey),
        ...readPlistValues(
          `ios/${settings.CODE_SIGN_ENTITLEMENTS}`,
          'com.apple.security.application-groups',
        ),
      ]).toEqual(['$(LARKBELL_APP_GROUP)', '$(LARKBELL_APP_GROUP)']);
    }
  });
});

describe('the app', () => {
  it('bundles every sound and font, and its own resources', () => {
    const expectedPaths = [
      ...BUILT_IN_SOUNDS.map(({ id }) => `assets/sounds/${id}.wav`),
      ...listFiles('assets/fonts', /\.ttf$/),
      ...listFiles(`ios/${APP}`, /\.(xcassets|storyboard|xcprivacy|wav)$/),
    ];

    expect(listBuildPaths(APP, 'Resources')).toEqual(expectedPaths.sort());
  });

  it('registers every font', () => {
    expect(listFontPaths(APP)).toEqual(listFiles('assets/fonts', /\.ttf$/));
  });

  it('builds and embeds the extension', () => {
    const dependencyNames = getTarget(APP).dependencies.map(
      id => objects[objects[id].target].name,
    );

    expect(dependencyNames).toEqual([EXTENSION]);
    expect(listBuildFiles(APP, 'CopyFiles').map(file => file.fileRef)).toEqual([
      getTarget(EXTENSION).productReference,
    ]);
  });

  it('starts the component that JavaScript registers', () => {
    expect(readText(`ios/${APP}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  it('has what AlarmKit and ActivityKit require in Info.plist', () => {
    expect(readPlistValues(APP_PLIST, 'NSAlarmKitUsageDescription')).toEqual([
      expect.stringMatching(/\w/),
    ]);
    expect(readPlistValues(APP_PLIST, 'NSSupportsLiveActivities')).toEqual([
      true,
    ]);
  });

  it('permits the background task that it registers', () => {
    const source = readText(`ios/${APP}/Alarms/BackgroundRefresh.swift`);

    expect(
      readPlistValues(APP_PLIST, 'BGTaskSchedulerPermittedIdentifiers'),
    ).toEqual([source.match(/identifier = "(.+)"/)[1]]);
    expect(readPlistValues(APP_PLIST, 'UIBackgroundModes')).toEqual(['fetch']);
  });

  it("registers the scheme of the widgets' links", () => {
    const source = readText(`${CORE_SOURCES}/Display/AlarmAppearance.swift`);

    expect(readPlistValues(APP_PLIST, 'CFBundleURLSchemes')).toEqual([
      source.match(/"(\w+):\/\//)[1],
    ]);
  });

  it('opens copies of the file types that the picker offers', () => {
    const source = readText('src/services/soundImporter.js');
    const pickerTypes = source.match(/PICKER_TYPES[^]*?ios: \[([^]*?)\]/)[1];

    expect(readPlistValues(APP_PLIST, 'LSItemContentTypes')).toEqual(
      listCaptures(pickerTypes, /'(.+?)'/g),
    );
    expect(
      readPlistValues(APP_PLIST, 'LSSupportsOpeningDocumentsInPlace'),
    ).toEqual([false]);
  });

  it('has the current brand icon', () => {
    const icon = readBytes(
      `ios/${APP}/Images.xcassets/AppIcon.appiconset/icon.png`,
    );

    expect(icon.equals(readBytes('assets/images/icon.png'))).toBe(true);
  });
});

describe('the extension', () => {
  it('bundles and registers exactly the fonts that its views use', () => {
    const source = listFiles(`ios/${EXTENSION}`, /\.swift$/)
      .map(readText)
      .join('\n');
    const expectedPaths = [...new Set(listCaptures(source, /custom\("(.+?)"/g))]
      .map(fontName => `assets/fonts/${fontName}.ttf`)
      .sort();

    expect(listBuildPaths(EXTENSION, 'Resources')).toEqual(expectedPaths);
    expect(listFontPaths(EXTENSION)).toEqual(expectedPaths);
  });

  it('is the only target compiled with WIDGET_EXTENSION', () => {
    const hasCondition = settings =>
      /WIDGET_EXTENSION/.test(settings.SWIFT_ACTIVE_COMPILATION_CONDITIONS);

    expect(listBuildSettings(EXTENSION).map(hasCondition)).toEqual([
      true,
      true,
    ]);
    expect(listBuildSettings(APP).map(hasCondition)).toEqual([false, false]);
  });
});

describe('the core package', () => {
  it('imports only Foundation', () => {
    const source = listFiles(CORE_SOURCES, /\.swift$/)
      .map(readText)
      .join('\n');

    expect(new Set(listCaptures(source, /^import (\w+)/gm))).toEqual(
      new Set(['Foundation']),
    );
  });
});
