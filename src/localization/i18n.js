import { createInstance } from 'i18next';
import alarms from './en/alarms.json';
import categories from './en/categories.json';
import common from './en/common.json';
import settings from './en/settings.json';
import sounds from './en/sounds.json';
import upcoming from './en/upcoming.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {
    en: {
      translation: {
        ...common,
        ...alarms,
        ...categories,
        ...settings,
        ...sounds,
        ...upcoming,
      },
    },
  },
  // Text components never interpret markup, so users' text needs no escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
