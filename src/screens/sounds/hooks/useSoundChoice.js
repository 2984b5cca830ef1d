import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_SOUND_ID } from '../../../constants/sounds';
import { useHaptics } from '../../../hooks/useHaptics';
import { sendRouteResult } from '../../../hooks/useRouteResult';
import { selectSound } from '../../../store/selectors';
import { settingsChanged } from '../../../store/slices/settings';

/** The checkmark: an alarm's sound when the editor opened the picker, else the default sound. */
export const useSoundChoice = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const playHaptic = useHaptics();
  const { soundId: alarmSoundId, resultTarget } = useRoute().params ?? {};
  const isForAlarm = Boolean(resultTarget);
  const selectedSoundId = useSelector(state =>
    isForAlarm
      ? (selectSound(state, alarmSoundId)?.id ?? DEFAULT_SOUND_ID)
      : state.settings.defaultSoundId,
  );

  const chooseSound = soundId => {
    playHaptic('tick');
    if (isForAlarm) {
      navigation.setParams({ soundId });
      sendRouteResult(navigation, resultTarget, soundId);
    } else {
      dispatch(settingsChanged({ defaultSoundId: soundId }));
    }
  };

  return { isForAlarm, selectedSoundId, chooseSound };
};
