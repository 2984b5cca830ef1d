import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  LinearTransition,
  useAnimatedRef,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useReducedMotion } from '../../hooks/useStatus';
import {
  ALL_FILTER,
  selectFilters,
  selectHasAlarms,
  selectPinnedAlarmIds,
  selectUnpinnedAlarmIds,
} from '../../store/selectors';
import AlarmListEmptyState from './components/AlarmListEmptyState';
import AlarmListHeader from './components/AlarmListHeader';
import AlarmRow from './components/AlarmRow';
import FilterChips from './components/FilterChips';
import PauseCategoryButton from './components/PauseCategoryButton';
import PinnedSection from './components/PinnedSection';
import RowTransition from './components/RowTransition';
import Toolbar from './components/Toolbar';

const TOOLBAR_CLEARANCE = 104;
const ROW_LAYOUT_TRANSITION = LinearTransition.duration(260);
const CONTENT_STYLE = { flexGrow: 1 };

const getRowKey = alarmId => alarmId;

const renderRow = ({ item: alarmId }) => (
  <RowTransition>
    <AlarmRow alarmId={alarmId} />
  </RowTransition>
);

const AlarmList = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useAnimatedRef();
  const isMotionReduced = useReducedMotion();
  const [chosenFilter, setChosenFilter] = useState(ALL_FILTER);
  const filters = useSelector(selectFilters, shallowEqual);
  const filter = filters.includes(chosenFilter) ? chosenFilter : ALL_FILTER;
  // Otherwise the choice would return with its chip, and hide a new alarm.
  if (filter !== chosenFilter) {
    setChosenFilter(filter);
  }
  const hasAlarms = useSelector(selectHasAlarms);
  const pinnedIds = useSelector(
    state => selectPinnedAlarmIds(state, filter),
    shallowEqual,
  );
  const unpinnedIds = useSelector(
    state => selectUnpinnedAlarmIds(state, filter),
    shallowEqual,
  );

  const header = (
    <View className="pb-1">
      <AlarmListHeader />
      {hasAlarms && (
        <FilterChips
          filters={filters}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
      <PauseCategoryButton filter={filter} />
      {pinnedIds.length > 0 && (
        <PinnedSection alarmIds={pinnedIds} listRef={listRef} />
      )}
      {pinnedIds.length > 0 && unpinnedIds.length > 0 && (
        <View className="-mb-1 -mt-1 px-4">
          <SectionTitle>{t('list.others')}</SectionTitle>
        </View>
      )}
      {pinnedIds.length === 0 && <View className="h-1" />}
    </View>
  );

  return (
    <Screen>
      <Animated.FlatList
        ref={listRef}
        data={unpinnedIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        itemLayoutAnimation={
          isMotionReduced ? undefined : ROW_LAYOUT_TRANSITION
        }
        skipEnteringExitingAnimations
        // Android's default detaches rows that a layout animation still moves.
        removeClippedSubviews={false}
        showsVerticalScrollIndicator={false}
        initialNumToRender={7}
        // Every mounted row animates on a reorder or filter, off screen too.
        windowSize={3}
        contentContainerStyle={[
          CONTENT_STYLE,
          { paddingBottom: insets.bottom + TOOLBAR_CLEARANCE },
        ]}
        ListHeaderComponent={header}
        ListEmptyComponent={
          pinnedIds.length > 0 ? null : <AlarmListEmptyState filter={filter} />
        }
      />
      <Toolbar filter={filter} />
    </Screen>
  );
};

export default AlarmList;
