import { parseLink } from '../../src/domain/parseLink';

const ALARM_ID = 'a0000000-0000-4000-8000-00000000000f';

test.each([ALARM_ID, ALARM_ID.toUpperCase()])(
  'alarm/%s opens that alarm',
  id => {
    expect(parseLink(`larkbell://alarm/${id}`)).toEqual({
      type: 'alarm',
      alarmId: ALARM_ID,
    });
  },
);

test('alarm/new opens a new alarm', () => {
  expect(parseLink('larkbell://alarm/new')).toEqual({ type: 'newAlarm' });
});

test.each(['file:///Inbox/My%20Bell.wav', 'content://media/audio/7'])(
  '%s is a sound file',
  uri => {
    expect(parseLink(uri)).toEqual({ type: 'soundFile', uri });
  },
);

test.each([
  'larkbell://alarms',
  'larkbell://alarm/',
  'larkbell://alarm/a/b',
  'other://alarm/new',
  '',
])('%j opens the list', url => {
  expect(parseLink(url)).toEqual({ type: 'list' });
});
