import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { parseSoundUri } from '../domain/audio/soundUri';
import { nativeModule } from './nativeModule';

// Both categories play in silent mode. With `mixWithOthers` the library passes
// iOS an option that Playback rejects; without it, it keeps Android's audio focus.
const { category, mixWithOthers } = Platform.select({
  ios: { category: 'Playback', mixWithOthers: false },
  android: { category: 'Alarm', mixWithOthers: true },
});

let currentSound = null;

const stop = () => {
  currentSound?.release();
  currentSound = null;
};

/**
 * Resolves when playback has started, or when a later `play` or `stop` has
 * cancelled the load. Calls `onEnd` only if playback ends by itself.
 */
const play = (fileUri, onEnd) =>
  new Promise((resolve, reject) => {
    stop();
    Sound.setCategory(category, mixWithOthers);
    const { isBuiltIn, fileName } = parseSoundUri(fileUri);
    const directory = isBuiltIn
      ? Sound.MAIN_BUNDLE
      : nativeModule.getSoundsDirectory();

    const handleEnd = () => {
      if (sound === currentSound) {
        stop();
        onEnd();
      }
    };
    const sound = new Sound(fileName, directory, cause => {
      if (sound !== currentSound) {
        // `release` does nothing during the load, so `stop` left this to do.
        sound.release();
        resolve();
      } else if (cause) {
        stop();
        reject(new Error(`Cannot load ${fileUri}`, { cause }));
      } else {
        sound.play(handleEnd);
        resolve();
      }
    });
    currentSound = sound;
  });

export const soundPlayer = { play, stop };
