import Icon from './Icon';
import PressableScale from './PressableScale';

/** A bare icon with a 44 pt target; `label` is its accessible name. */
const IconButton = ({ icon, label, tone = 'ink', size = 16, ...props }) => (
  <PressableScale
    aria-label={label}
    pressedScale={0.85}
    className={`h-11 w-11 items-center justify-center ${props.disabled ? 'opacity-30' : ''}`}
    {...props}
  >
    <Icon icon={icon} size={size} tone={tone} />
  </PressableScale>
);

export default IconButton;
