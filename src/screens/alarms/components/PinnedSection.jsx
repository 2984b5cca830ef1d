import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import SectionTitle from '../../../components/SectionTitle';
import { useHaptics } from '../../../hooks/useHaptics';
import { useReducedMotion } from '../../../hooks/useStatus';
import { pinnedAlarmsReordered } from '../../../store/slices/alarms';
import AlarmRow from './AlarmRow';

const PinnedSection = ({ alarmIds, listRef }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();

  const handleDragEnd = ({ data }) => {
    playHaptic('drop');
    dispatch(pinnedAlarmsReordered(data));
  };

  return (
    <View>
      <View className="-mb-1 px-4">
        <SectionTitle>{t('list.pinned')}</SectionTitle>
      </View>
      <Sortable.Grid
        data={alarmIds}
        keyExtractor={alarmId => alarmId}
        renderItem={({ item, index }) => (
          <AlarmRow
            alarmId={item}
            previousId={alarmIds[index - 1]}
            nextId={alarmIds[index + 1]}
          />
        )}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={isMotionReduced ? 1 : 1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.5}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={listRef}
        onDragEnd={handleDragEnd}
      />
    </View>
  );
};

export default memo(PinnedSection);
