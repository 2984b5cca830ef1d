/* global Audio */
import { getAudioUrl } from './browserSoundPlayer';

/** Loops the sound of the first ringing alarm, as native code does on a phone. */
export const playRings = alarmSystem => {
  const audio = Object.assign(new Audio(), { loop: true });
  let playingUri;
  alarmSystem.emitter.addListener(async () => {
    const soundUri = Object.values(alarmSystem.state.entries).find(
      entry => entry.ring?.state === 'ringing',
    )?.alarm.soundUri;
    if (soundUri === playingUri) {
      return;
    }
    playingUri = soundUri;
    audio.pause();
    if (soundUri) {
      audio.src = await getAudioUrl(soundUri);
      // A browser refuses to play before the first click on the page.
      audio.play().catch(() => {});
    }
  });
};
