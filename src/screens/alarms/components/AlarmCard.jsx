import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CategoryTile from '../../../components/CategoryTile';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import ActionSheet from '../../../components/overlay/ActionSheet';
import StatusLine from '../../../components/StatusLine';
import { useOverlay } from '../../../context/OverlayContext';
import { useLargeText, useStatus } from '../../../hooks/useStatus';
import {
  formatAlarmName,
  formatLabel,
} from '../../../localization/formatAlarm';
import { formatRule } from '../../../localization/formatRule';
import { selectCategory, selectSnooze } from '../../../store/selectors';
import { stopRing } from '../../../store/thunks/rings';
import { useRowStatuses } from '../hooks/useRowStatuses';
import AlarmSwitch from './AlarmSwitch';

const DragHandle = () => (
  <Sortable.Handle>
    <View
      testID="drag-handle"
      className="-ml-1 h-11 w-11 items-center justify-center"
    >
      <Icon icon={faGripLines} size={15} tone="muted" />
    </View>
  </Sortable.Handle>
);

const AlarmCard = ({ alarm, actions, isSwiped, isDraggable }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const isStacked = useLargeText();
  const today = useStatus('today');
  const firstWeekday = useStatus('firstWeekday');
  const name = formatAlarmName(alarm, useStatus('is24HourClock'));
  const category = useSelector(state =>
    selectCategory(state, alarm.categoryId),
  );
  const snooze = useSelector(state => selectSnooze(state, alarm.id));
  const statuses = useRowStatuses(alarm, snooze);
  const ruleText = formatRule(alarm.rule, { today, firstWeekday });
  const isDimmed = !alarm.enabled && !snooze;
  const tone = isDimmed ? 'muted' : 'ink';
  const tile = (
    <CategoryTile category={category} size={44} isDimmed={isDimmed} />
  );

  const openActionSheet = async () => {
    const action = await openOverlay(ActionSheet, { title: name, actions });
    action?.run();
  };

  return (
    <Card className="mx-4 my-1">
      <View className={isStacked ? '' : 'flex-row items-center'}>
        <Pressable
          role="button"
          aria-label={[
            name,
            ruleText,
            ...statuses.map(status => status.text),
            category?.name ?? t('common.uncategorised'),
          ].join(', ')}
          accessibilityActions={actions.map(action => ({
            name: action.name,
            label: action.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(action => action.name === nativeEvent.actionName)
              ?.run()
          }
          disabled={isSwiped}
          className={`flex-row items-center gap-3.5 py-2.5 pl-4 active:opacity-60 ${isStacked ? 'pr-4' : 'flex-1'}`}
          onPress={() =>
            navigation.navigate('AlarmEditor', { alarmId: alarm.id })
          }
          onLongPress={openActionSheet}
        >
          {!isStacked && tile}
          <View className="flex-1">
            <ClockTime time={alarm} size={30} maxSize={60} tone={tone} />
            <AppText size="secondary" tone="muted">
              <AppText size="secondary" weight="semibold" tone={tone}>
                {formatLabel(alarm)}
              </AppText>
              {` · ${ruleText}`}
            </AppText>
            {statuses.map(status => (
              <StatusLine key={status.text} className="mt-0.5" {...status} />
            ))}
          </View>
        </Pressable>
        <View
          className={`flex-row items-center ${isStacked ? 'pb-3 pl-4' : ''} ${isDraggable ? '' : 'pr-3'}`}
        >
          {isStacked && <View className="flex-1">{tile}</View>}
          <AlarmSwitch alarm={alarm} name={name} />
          {isDraggable && <DragHandle />}
        </View>
      </View>
      {snooze && (
        <Button
          isCompact
          variant="plain"
          label={t('list.stopSnooze')}
          containerClassName="mx-3 mb-3"
          onPress={() => dispatch(stopRing(alarm.id))}
        />
      )}
    </Card>
  );
};

export default AlarmCard;
