import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import ProgressRing from '../../../components/ProgressRing';
import { usePlaybackProgress } from '../hooks/usePlaybackProgress';

export const PREVIEW_BUTTON_SIZE = 44;

const StopMark = ({ playback }) => (
  <ProgressRing
    size={PREVIEW_BUTTON_SIZE}
    thickness={4}
    progress={usePlaybackProgress(playback)}
    tone="primary"
    trackTone="divider"
  >
    <Icon icon={faStop} size={14} tone="primary" />
  </ProgressRing>
);

const PlayMark = () => (
  <View className="h-11 w-11 items-center justify-center pl-0.5">
    <View className="absolute inset-0 rounded-full bg-primary opacity-[0.14]" />
    <Icon icon={faPlay} size={14} tone="primary" />
  </View>
);

/** `playback` is null unless this sound is playing. */
const PreviewButton = ({ name, playback, onPlay, onStop }) => {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t(playback ? 'sounds.stop' : 'sounds.play', { name })}
      pressedScale={0.88}
      onPress={playback ? onStop : onPlay}
    >
      {playback ? <StopMark playback={playback} /> : <PlayMark />}
    </PressableScale>
  );
};

export default PreviewButton;
