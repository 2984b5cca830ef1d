import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { MAX_ALARM_COUNT } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { formatLabel } from '../localization/formatAlarm';
import { formatCountdown, formatTime } from '../localization/formatTime';
import { alarmDeleted } from '../store/slices/alarms';
import { ensurePermission } from '../store/thunks/permission';
import { useConfirm } from './useConfirm';

/** The prompts and toasts that the list and the editor share. */
export const useAlarmFeedback = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const confirm = useConfirm();

  /** Asks for permission if need be, then says when `alarm` rings. */
  const announceNextRing = async alarm => {
    const permission = await dispatch(ensurePermission());
    if (permission === 'granted') {
      const durationMs = Date.parse(alarm.nextFireAt) - clock.getNow();
      showToast({ message: formatCountdown(durationMs) });
    } else if (permission !== null) {
      showToast({
        message: t('actions.savedWithoutPermission'),
        isError: true,
      });
    }
  };

  const announceAlarmLimit = () =>
    showToast({
      message: t('actions.limitReached', { count: MAX_ALARM_COUNT }),
      isError: true,
    });

  /** Resolves with whether the user confirmed. */
  const deleteAfterConfirmation = async alarm => {
    const time = formatTime(alarm, store.getState().status.is24HourClock);
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage', { label: formatLabel(alarm), time }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      dispatch(alarmDeleted(alarm.id));
      showToast({ message: t('actions.deleted') });
    }
    return isConfirmed;
  };

  return { announceNextRing, announceAlarmLimit, deleteAfterConfirmation };
};
