import { useHaptics } from '../hooks/useHaptics';
import ListRow from './ListRow';
import ToggleTrack from './ToggleTrack';

/** A ListRow that is one switch from edge to edge. */
const ToggleRow = ({ isOn, onChange, ...props }) => {
  const playHaptic = useHaptics();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<ToggleTrack isOn={isOn} />}
      onPress={() => {
        playHaptic('toggle');
        onChange(!isOn);
      }}
      {...props}
    />
  );
};

export default ToggleRow;
