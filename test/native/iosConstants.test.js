import { CATEGORY_ICONS } from '../../src/constants/categoryIcons';
import {
  DEFAULT_SNOOZE_MINUTES,
  MAX_ALARM_COUNT,
  MAX_LABEL_LENGTH,
} from '../../src/constants/limits';
import { DEFAULT_SOUND_ID } from '../../src/constants/sounds';
import { SKIES } from '../../src/constants/theme';
import { CORE_SOURCES, listCaptures, readText } from './iosFiles';

const readCoreSource = filePath => readText(`${CORE_SOURCES}/${filePath}`);

describe('constants that Swift repeats', () => {
  it('maps every category icon to an SF Symbol', () => {
    const source = readCoreSource('Display/AlarmAppearance.swift');

    expect(listCaptures(source, /^ +"([\w-]+)": "[\w.]+",$/gm)).toEqual(
      Object.keys(CATEGORY_ICONS),
    );
  });

  it("uses the app's sky gradients", () => {
    const source = readCoreSource('Display/Sky.swift');
    const gradients = listCaptures(source, /case \.\w+: (\[.*\])/g).map(stops =>
      JSON.parse(stops),
    );

    expect(gradients.sort()).toEqual(SKIES.map(sky => sky.stops).sort());
  });

  it("falls back to the app's default sound", () => {
    expect(readCoreSource('Scheduling/SoundResolver.swift')).toContain(
      `fallbackFileName = "${DEFAULT_SOUND_ID}.wav"`,
    );
  });

  it.each([
    ['maxAlarmCount', MAX_ALARM_COUNT],
    ['maxLabelLength', MAX_LABEL_LENGTH],
    ['defaultSnoozeMinutes', DEFAULT_SNOOZE_MINUTES],
  ])('gives the voice shortcut the same %s', (name, value) => {
    expect(readCoreSource('Scheduling/Reconciler+Creation.swift')).toContain(
      `let ${name} = ${value}\n`,
    );
  });
});
