const ALARM_LINK_PATTERN = /^larkbell:\/\/alarm\/([\w-]+)$/;

/** Classifies an incoming `url`; docs/native-interface.md lists them. */
export const parseLink = url => {
  if (/^(file|content):/.test(url)) {
    return { type: 'soundFile', uri: url };
  }
  const alarmId = ALARM_LINK_PATTERN.exec(url)?.[1].toLowerCase();
  if (alarmId === 'new') {
    return { type: 'newAlarm' };
  }
  return alarmId ? { type: 'alarm', alarmId } : { type: 'list' };
};
