import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectAlarm } from '../../../store/selectors';
import { useRowActions } from '../hooks/useRowActions';
import AlarmCard from './AlarmCard';
import SwipeActions from './SwipeActions';

const SwipeableAlarm = ({ alarm, previousId, nextId }) => {
  const actions = useRowActions(alarm, previousId, nextId);
  return (
    <SwipeActions actions={actions}>
      {isSwiped => (
        <AlarmCard
          alarm={alarm}
          actions={actions}
          isSwiped={isSwiped}
          isDraggable={Boolean(previousId || nextId)}
        />
      )}
    </SwipeActions>
  );
};

/** `previousId` and `nextId` are the neighbours of a row in the pinned section. */
const AlarmRow = ({ alarmId, ...props }) => {
  const alarm = useSelector(state => selectAlarm(state, alarmId));
  // The pinned section keeps a deleted row for one more render.
  return alarm ? <SwipeableAlarm alarm={alarm} {...props} /> : null;
};

export default memo(AlarmRow);
