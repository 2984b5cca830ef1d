import { parseTime } from '../../src/domain/parseTime';

test.each([
  ['7', 7, 0],
  ['07', 7, 0],
  ['12', 12, 0],
  ['0', 0, 0],
  ['730', 7, 30],
  ['0730', 7, 30],
  ['1230', 12, 30],
  ['005', 0, 5],
  ['2359', 23, 59],
  ['7:30', 7, 30],
  ['19.30', 19, 30],
  ['7,30', 7, 30],
  ['7h30', 7, 30],
  ['7h', 7, 0],
  ['7:', 7, 0],
  [' 7 30 ', 7, 30],
  ['7pm', 19, 0],
  ['730p', 19, 30],
  ['7:30 P.M.', 19, 30],
  ['7:30\u202FPM', 19, 30],
  ['12am', 0, 0],
  ['12 pm', 12, 0],
  ['19:30 pm', 19, 30],
  ['0:30 am', 0, 30],
])('reads %j on a 24-hour clock', (text, hour, minute) => {
  expect(parseTime(text, null)).toEqual({ hour, minute });
});

test.each([
  ['7', 'pm', 19],
  ['12', 'am', 0],
  ['12', 'pm', 12],
  ['7am', 'pm', 7],
  ['19', 'am', 19],
  ['0', 'pm', 0],
])('reads %j with the default period %s as hour %i', (text, period, hour) => {
  expect(parseTime(text, period)).toEqual({ hour, minute: 0 });
});

test.each([
  '',
  ' ',
  '24',
  '24:00',
  '760',
  '7:5',
  '7:300',
  '12345',
  '-7',
  '19 am',
  '0 pm',
  'pm',
  'seven',
  '7:30:15',
])('rejects %j', text => {
  expect(parseTime(text, null)).toBeNull();
});
