import { padTwoDigits } from '../../domain/calendar';
import i18n from '../../localization/i18n';

const IMPORT_ERROR_CODES = [
  'unsupportedFormat',
  'unreadableFile',
  'tooLong',
  'tooLarge',
  'writeFailed',
];

/** `text` is "AIFF · 0:18 · Used by 2 alarms"; `spokenText` is for screen readers. */
export const formatSoundDetails = (sound, { alarmCount, isDefault }) => {
  const seconds = Math.max(1, Math.round(sound.durationSec));
  const listDetails = duration =>
    [
      isDefault && i18n.t('sounds.default'),
      sound.builtIn
        ? i18n.t(`sounds.styles.${sound.style}`)
        : sound.format.toUpperCase(),
      duration,
      !sound.builtIn &&
        alarmCount > 0 &&
        i18n.t('sounds.usedBy', { count: alarmCount }),
    ].filter(Boolean);
  return {
    text: listDetails(`0:${padTwoDigits(seconds)}`).join(' · '),
    spokenText: listDetails(i18n.t('sounds.seconds', { count: seconds })).join(
      ', ',
    ),
  };
};

/** `{ title, message }` for an `error` of the sound importer. */
export const formatImportError = ({ code, codecName }) => {
  const key = IMPORT_ERROR_CODES.includes(code) ? code : 'unreadableFile';
  return {
    title: i18n.t(`sounds.errors.${key}.title`),
    message: codecName
      ? i18n.t('sounds.errors.unsupportedFormat.codecMessage', { codecName })
      : i18n.t(`sounds.errors.${key}.message`),
  };
};
