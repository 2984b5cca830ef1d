import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faThumbtackSlash } from '@fortawesome/free-solid-svg-icons/faThumbtackSlash';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../context/ToastContext';
import { useAlarmFeedback } from '../../../hooks/useAlarmFeedback';
import {
  pinToggled,
  pinnedAlarmsReordered,
} from '../../../store/slices/alarms';
import { duplicateAlarm } from '../../../store/thunks/alarms';
import { useExclusionActions } from './useExclusionActions';

/**
 * What can be done to a row: `{ name, label, icon, tone, swipeSide, run }` each.
 * Swipes, the long-press sheet and accessibility actions all use this list.
 * `previousId` and `nextId` are a pinned row's neighbours.
 */
export const useRowActions = (alarm, previousId, nextId) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { announceAlarmLimit, deleteAfterConfirmation } = useAlarmFeedback();

  const exclusionActions = useExclusionActions(alarm);

  const runDuplicate = () =>
    dispatch(duplicateAlarm(alarm.id))
      ? showToast({ message: t('actions.duplicated') })
      : announceAlarmLimit();

  return [
    {
      name: 'pin',
      label: t(alarm.pinned ? 'actions.unpin' : 'actions.pin'),
      icon: alarm.pinned ? faThumbtackSlash : faThumbtack,
      swipeSide: 'left',
      run: () => dispatch(pinToggled(alarm.id)),
    },
    ...exclusionActions,
    previousId && {
      name: 'moveUp',
      label: t('actions.moveUp'),
      icon: faArrowUp,
      run: () => dispatch(pinnedAlarmsReordered([alarm.id, previousId])),
    },
    nextId && {
      name: 'moveDown',
      label: t('actions.moveDown'),
      icon: faArrowDown,
      run: () => dispatch(pinnedAlarmsReordered([nextId, alarm.id])),
    },
    {
      name: 'duplicate',
      label: t('actions.duplicate'),
      icon: faClone,
      swipeSide: 'right',
      run: runDuplicate,
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: faTrash,
      tone: 'danger',
      swipeSide: 'right',
      run: () => deleteAfterConfirmation(alarm),
    },
  ].filter(Boolean);
};
