import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { getCategoryIcon } from '../../../constants/categoryIcons';
import {
  ALL_FILTER,
  PINNED_FILTER,
  selectCategory,
} from '../../../store/selectors';
import { useCreateAlarm } from '../hooks/useCreateAlarm';

const SHORT_SCREEN_HEIGHT = 700;

const VARIANTS = {
  [ALL_FILTER]: { key: 'list.empty', icon: faBell },
  [PINNED_FILTER]: { key: 'list.emptyPinned', icon: faThumbtack },
};

const AlarmListEmptyState = ({ filter }) => {
  const { t } = useTranslation();
  const createAlarm = useCreateAlarm(filter);
  const isScreenShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const category = useSelector(state => selectCategory(state, filter));
  const { key, icon } = VARIANTS[filter] ?? {
    key: 'list.emptyCategory',
    icon: getCategoryIcon(category),
  };
  return (
    <EmptyState
      icon={icon}
      isCompact={filter !== ALL_FILTER || isScreenShort}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    >
      <Button
        icon={faPlus}
        label={t('list.empty.create')}
        containerClassName="mt-6 min-w-[220px]"
        onPress={createAlarm}
      />
    </EmptyState>
  );
};

export default AlarmListEmptyState;
