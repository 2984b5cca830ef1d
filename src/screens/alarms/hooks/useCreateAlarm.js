import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useAlarmFeedback } from '../../../hooks/useAlarmFeedback';
import {
  PINNED_FILTER,
  selectCategory,
  selectIsAlarmLimitReached,
} from '../../../store/selectors';

/** Returns a function that opens the editor for an alarm that `filter` will show. */
export const useCreateAlarm = filter => {
  const navigation = useNavigation();
  const store = useStore();
  const { announceAlarmLimit } = useAlarmFeedback();
  return () => {
    const state = store.getState();
    if (selectIsAlarmLimitReached(state)) {
      announceAlarmLimit();
      return;
    }
    navigation.navigate('AlarmEditor', {
      initialValues: {
        categoryId: selectCategory(state, filter)?.id ?? null,
        pinned: filter === PINNED_FILTER,
      },
    });
  };
};
