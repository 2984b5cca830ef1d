import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one of several choices, with a checkmark when selected. */
const OptionRow = ({ isSelected, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected ? <Icon icon={faCircleCheck} size={22} tone="primary" /> : null
    }
    {...props}
  />
);

export default OptionRow;
