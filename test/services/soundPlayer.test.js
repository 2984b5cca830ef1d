import Sound from 'react-native-sound';

// As in the library, `release` has no effect until the load has finished.
jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(function (fileName, directory, onLoad) {
      let isLoaded = false;
      this.path = `${directory}/${fileName}`;
      this.isReleased = false;
      this.play = jest.fn();
      this.release = () => {
        this.isReleased ||= isLoaded;
      };
      this.finishLoad = (error = null) => {
        isLoaded = error === null;
        onLoad(error);
      };
    }),
    { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() },
  ),
);

require('react-native').NativeModules.AlarmScheduler = {
  getSoundsDirectory: () => '/sounds',
  addListener: () => {},
  removeListeners: () => {},
};
const { soundPlayer } = require('../../src/services/soundPlayer');

const startLoad = (fileUri = 'builtin:lark.wav') => {
  const onEnd = jest.fn();
  const promise = soundPlayer.play(fileUri, onEnd);
  return { promise, onEnd, sound: Sound.mock.instances.at(-1) };
};

const startPlayback = async () => {
  const { promise, onEnd, sound } = startLoad();
  sound.finishLoad();
  await promise;
  return { onEnd, sound, finishPlayback: sound.play.mock.calls[0][0] };
};

test.each([
  ['builtin:lark.wav', '/bundle/lark.wav'],
  ['imported:id.wav', '/sounds/id.wav'],
])('loads %s from %s', (fileUri, expectedPath) => {
  expect(startLoad(fileUri).sound.path).toBe(expectedPath);
});

test('uses the category that ignores the silent switch', () => {
  startLoad();
  expect(Sound.setCategory).toHaveBeenLastCalledWith('Playback', false);
});

test('calls onEnd when playback finishes', async () => {
  const { onEnd, finishPlayback } = await startPlayback();
  finishPlayback(true);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('does not call onEnd after stop', async () => {
  const { onEnd, finishPlayback } = await startPlayback();
  soundPlayer.stop();
  finishPlayback(true);
  expect(onEnd).not.toHaveBeenCalled();
});

test('a new preview stops the one that is playing', async () => {
  const { sound } = await startPlayback();
  startLoad();
  expect(sound.isReleased).toBe(true);
});

test('a new preview cancels the one that is loading', async () => {
  const { promise, sound } = startLoad();
  startLoad();
  sound.finishLoad();
  await promise;
  expect(sound.play).not.toHaveBeenCalled();
  expect(sound.isReleased).toBe(true);
});

test('rejects when the file cannot be loaded', async () => {
  const { promise, sound } = startLoad('imported:missing.wav');
  sound.finishLoad({ message: 'resource not found' });
  await expect(promise).rejects.toThrow('imported:missing.wav');
});
