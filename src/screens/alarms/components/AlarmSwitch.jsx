import { Pressable } from 'react-native';
import { useDispatch } from 'react-redux';
import ToggleTrack from '../../../components/ToggleTrack';
import { useAlarmFeedback } from '../../../hooks/useAlarmFeedback';
import { useHaptics } from '../../../hooks/useHaptics';
import { setAlarmEnabled } from '../../../store/thunks/alarms';

const AlarmSwitch = ({ alarm, name }) => {
  const dispatch = useDispatch();
  const playHaptic = useHaptics();
  const { announceNextRing } = useAlarmFeedback();

  const toggleAlarm = () => {
    playHaptic('toggle');
    const savedAlarm = dispatch(setAlarmEnabled(alarm.id, !alarm.enabled));
    if (savedAlarm.enabled) {
      announceNextRing(savedAlarm);
    }
  };

  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={alarm.enabled}
      className="min-h-11 justify-center px-1 active:opacity-70"
      onPress={toggleAlarm}
    >
      <ToggleTrack isOn={alarm.enabled} />
    </Pressable>
  );
};

export default AlarmSwitch;
