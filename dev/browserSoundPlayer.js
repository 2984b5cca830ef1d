/* global Audio */
import { parseSoundUri } from '../src/domain/audio/soundUri';
import { readFile } from './browserSoundFiles';

let currentAudio = null;

export const getAudioUrl = async fileUri => {
  const { isBuiltIn, fileName } = parseSoundUri(fileUri);
  return isBuiltIn
    ? `/files/sounds/${fileName}`
    : URL.createObjectURL(await readFile(fileName));
};

const stop = () => {
  if (currentAudio) {
    currentAudio.pause();
    URL.revokeObjectURL(currentAudio.src);
    currentAudio = null;
  }
};

const play = async (fileUri, onEnd) => {
  stop();
  const audio = new Audio();
  currentAudio = audio;
  audio.onended = () => {
    if (audio === currentAudio) {
      stop();
      onEnd();
    }
  };
  try {
    audio.src = await getAudioUrl(fileUri);
    if (audio === currentAudio) {
      await audio.play();
    } else {
      URL.revokeObjectURL(audio.src);
    }
  } catch (error) {
    // A pause during the load rejects `audio.play`, which is no failure.
    if (audio === currentAudio) {
      stop();
      throw error;
    }
  }
};

export const browserSoundPlayer = { play, stop };
