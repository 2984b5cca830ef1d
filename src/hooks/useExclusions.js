import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import PauseSheet from '../components/overlay/PauseSheet';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { toEpochDay } from '../domain/calendar';
import { canExclude, listCurrentRanges } from '../domain/exclusions';
import { getNextOccurrence } from '../domain/recurrence';
import { formatDate } from '../localization/formatDate';
import { formatRange } from '../localization/formatRange';
import { readTime } from '../store/readTime';
import { selectAlarm } from '../store/selectors';
import {
  pauseAlarms,
  removeExcludedRange,
  restoreExcludedRanges,
  skipNextRing,
} from '../store/thunks/exclusions';
import { useAlarmFeedback } from './useAlarmFeedback';

export const RANGE_ICONS = { skip: faForwardStep, pause: faPause };

/** The skips and pauses of `alarm` that are still to come, as of the last sync. */
export const useCurrentRanges = alarm => {
  const { clock } = useServices();
  return useSelector(
    () =>
      alarm.excludedRanges.length > 0 && canExclude(alarm)
        ? listCurrentRanges(alarm, readTime(clock))
        : [],
    shallowEqual,
  );
};

/** Skipping, pausing and undoing either, each with its toast. */
export const useExclusions = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const openOverlay = useOverlay();
  const { announceNextRing } = useAlarmFeedback();
  const getToday = () => store.getState().status.today;

  const showUndoToast = (message, previousRanges) =>
    showToast({
      message,
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(restoreExcludedRanges(previousRanges)),
      },
    });

  const skipNext = alarm => {
    const { now, timeZone } = readTime(clock);
    const date = formatDate(
      getNextOccurrence(alarm, now, timeZone).epochDay,
      getToday(),
    );
    showUndoToast(
      t('exclusions.skipping', { date }),
      dispatch(skipNextRing(alarm.id)),
    );
  };

  /** Asks for dates, then pauses the repeating ones of `alarms`. */
  const requestPause = async (title, alarms) => {
    const range = await openOverlay(PauseSheet, { title, alarms });
    if (range) {
      const previousRanges = dispatch(
        pauseAlarms(
          alarms.map(alarm => alarm.id),
          range,
        ),
      );
      const count = Object.keys(previousRanges).length;
      const message =
        alarms.length === 1
          ? formatRange(range, getToday())
          : t('exclusions.pausedCount', { count });
      showUndoToast(message, previousRanges);
    }
  };

  const removeRange = (alarm, range) => {
    dispatch(removeExcludedRange(alarm.id, range));
    announceNextRing(selectAlarm(store.getState(), alarm.id));
  };

  /** "Don’t skip", "Resume" or "Cancel pause" */
  const getRemoveLabel = range => {
    if (range.kind === 'skip') {
      return t('exclusions.undoSkip');
    }
    return t(
      toEpochDay(range.startDate) <= getToday()
        ? 'exclusions.resume'
        : 'exclusions.cancelPause',
    );
  };

  return { skipNext, requestPause, removeRange, getRemoveLabel };
};
