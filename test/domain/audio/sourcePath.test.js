import {
  getSourcePath,
  isInsideDirectory,
} from '../../../src/domain/audio/sourcePath';

test.each([
  ['file:///tmp/R%C3%A9veil%20100%25.wav', '/tmp/Réveil 100%.wav'],
  [
    'content://documents/primary%3Aa.wav',
    'content://documents/primary%3Aa.wav',
  ],
])('the path of %s is %s', (uri, expected) => {
  expect(getSourcePath(uri)).toBe(expected);
});

test.each([
  ['/var/app/tmp/Inbox/a.wav', '/private/var/app/tmp/', true],
  ['/private/var/app/Inbox/a.wav', '/var/app/Inbox', true],
  ['/var/app/Inbox2/a.wav', '/var/app/Inbox', false],
  ['/var/app/tmp/../Library/a.wav', '/var/app/tmp', false],
  ['/private/var/iCloud/tmp/a.wav', '/var/app/tmp', false],
])('isInsideDirectory(%s, %s) is %s', (path, directory, expected) => {
  expect(isInsideDirectory(path, directory)).toBe(expected);
});
