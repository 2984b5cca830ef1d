import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useStatus } from '../../../hooks/useStatus';
import { selectIsRinging } from '../../../store/selectors';

/**
 * Plays one sound at a time, while the screen is in front and no alarm rings.
 * `playback` is `{ soundId, fileUri, startedAt, durationMs }` or null.
 */
export const useSoundPreview = () => {
  const { t } = useTranslation();
  const { clock, soundPlayer } = useServices();
  const showToast = useToast();
  const [playback, setPlayback] = useState(null);
  const isFocused = useIsFocused();
  const isAppActive = useStatus('isAppActive');
  const isRinging = useSelector(selectIsRinging);

  if (playback && (!isFocused || !isAppActive || isRinging)) {
    setPlayback(null);
  }

  useEffect(() => {
    if (!playback) {
      return undefined;
    }
    const endPlayback = () =>
      setPlayback(current => (current === playback ? null : current));
    soundPlayer.play(playback.fileUri, endPlayback).catch(() => {
      endPlayback();
      showToast({ message: t('sounds.playFailed'), isError: true });
    });
    return () => soundPlayer.stop();
  }, [playback, showToast, soundPlayer, t]);

  return {
    playback,
    playPreview: ({ id, fileUri, durationSec }) =>
      setPlayback({
        soundId: id,
        fileUri,
        startedAt: clock.getNow(),
        durationMs: durationSec * 1000,
      }),
    stopPreview: () => setPlayback(null),
  };
};
