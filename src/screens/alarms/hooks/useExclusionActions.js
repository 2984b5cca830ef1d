import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { canExclude } from '../../../domain/exclusions';
import {
  RANGE_ICONS,
  useCurrentRanges,
  useExclusions,
} from '../../../hooks/useExclusions';
import { formatLabel } from '../../../localization/formatAlarm';

const REMOVE_ICONS = { skip: faRotateLeft, pause: faPlay };

/** A row's skip and pause actions. Each turns into its undo while it is in effect. */
export const useExclusionActions = alarm => {
  const { t } = useTranslation();
  const ranges = useCurrentRanges(alarm);
  const { skipNext, requestPause, removeRange, getRemoveLabel } =
    useExclusions();
  if (!canExclude(alarm)) {
    return [];
  }

  const createAction = (kind, label, run) => {
    const range = ranges.find(item => item.kind === kind);
    return range
      ? {
          name: kind,
          swipeSide: 'left',
          label: getRemoveLabel(range),
          icon: REMOVE_ICONS[kind],
          run: () => removeRange(alarm, range),
        }
      : { name: kind, swipeSide: 'left', label, icon: RANGE_ICONS[kind], run };
  };

  return [
    createAction('skip', t('exclusions.skipNext'), () => skipNext(alarm)),
    createAction('pause', t('exclusions.pause'), () =>
      requestPause(t('exclusions.pauseTitle', { name: formatLabel(alarm) }), [
        alarm,
      ]),
    ),
  ];
};
