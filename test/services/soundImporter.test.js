import * as fileSystem from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { createWavBytes } from '../createAudioBytes';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  DocumentDirectoryPath: '/var/app/Documents',
  read: jest.fn(),
  appendFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const wavBytes = Buffer.from(createWavBytes({ durationSec: 20 }));

require('react-native').NativeModules.AlarmScheduler = {
  getSoundsDirectory: () => '/sounds',
  getFileInfo: async () =>
    JSON.stringify({ name: 'a.wav', sizeBytes: wavBytes.length }),
  addListener: () => {},
  removeListeners: () => {},
};
const { soundImporter } = require('../../src/services/soundImporter');

const importUri = async uri =>
  soundImporter.importFile(await soundImporter.getFile(uri), 'id');

beforeEach(() => {
  jest.clearAllMocks();
  fileSystem.read.mockImplementation(async (path, length, position, encoding) =>
    wavBytes.toString(encoding, position, position + length),
  );
});

test('pickFile describes the picked file', async () => {
  pick.mockResolvedValue([{ uri: 'file:///a.wav', name: 'a.wav', size: 9 }]);
  expect(await soundImporter.pickFile()).toEqual({
    uri: 'file:///a.wav',
    name: 'a.wav',
    sizeBytes: 9,
  });
});

test('a cancelled picker is no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await soundImporter.pickFile()).toBeNull();
});

test('a failed picker is unreadableFile', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(soundImporter.pickFile()).rejects.toMatchObject({
    code: 'unreadableFile',
  });
});

test('the audio reaches the sounds directory intact', async () => {
  await importUri('content://documents/1');
  const blocks = fileSystem.appendFile.mock.calls
    .filter(([path]) => path === '/sounds/id.wav')
    .map(([, text, encoding]) => Buffer.from(text, encoding));
  expect(Buffer.compare(Buffer.concat(blocks), wavBytes)).toBe(0);
});

test.each([
  [
    'file:///private/var/app/tmp/Inbox/a%20b.wav',
    '/private/var/app/tmp/Inbox/a b.wav',
  ],
  [
    'file:///private/var/app/Documents/Inbox/a.wav',
    '/private/var/app/Documents/Inbox/a.wav',
  ],
])('deletes the temporary copy %s', async (uri, expectedPath) => {
  await importUri(uri);
  expect(fileSystem.unlink.mock.calls).toEqual([[expectedPath]]);
});

test.each(['file:///private/var/iCloud/a.wav', 'content://documents/1'])(
  'keeps the original %s',
  async uri => {
    await importUri(uri);
    expect(fileSystem.unlink).not.toHaveBeenCalled();
  },
);
