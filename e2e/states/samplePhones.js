import { createAlarm } from '../../test/createAlarm';
import {
  GARDEN_ID,
  createCategories,
} from '../../test/screens/categories/createCategories';
import { createSound } from '../../test/screens/sounds/createSound';
import { SAMPLE_ALARMS } from '../support/phone';

export const LONGEST_TEXT = {
  alarms: [createAlarm({ soundId: 'harbour', categoryId: GARDEN_ID })],
  categories: createCategories(['Wednesday women’s rowing']),
  sounds: [createSound({ name: 'Harbour_bells_Kristiansund_FINAL_mix (2)' })],
  settings: {
    defaultSoundId: 'harbour',
    defaultSnoozeMinutes: 30,
    haptics: true,
    gradualVolume: true,
  },
};

export const SAMPLES = {
  alarms: SAMPLE_ALARMS.map((alarm, index) =>
    index < 4 ? alarm : { ...alarm, soundId: 'harbour', categoryId: GARDEN_ID },
  ),
  categories: createCategories(),
  sounds: [
    createSound(),
    createSound({
      id: 'guitar',
      name: 'Guitar riff',
      format: 'wav',
      durationSec: 12,
    }),
  ],
};
