import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SNOOZE_MINUTES, MIN_SNOOZE_MINUTES } from '../constants/limits';
import { useOverlay } from '../context/OverlayContext';
import ListRow from './ListRow';
import Sheet from './overlay/Sheet';
import RoundChoice from './RoundChoice';

const LENGTHS = Array.from(
  { length: MAX_SNOOZE_MINUTES - MIN_SNOOZE_MINUTES + 1 },
  (_, index) => MIN_SNOOZE_MINUTES + index,
);

const SnoozeLengthSheet = ({ minutes, onClose }) => {
  const { t } = useTranslation();
  const title = t('editor.snoozeMinutes');
  return (
    <Sheet title={title}>
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap gap-y-1"
      >
        {LENGTHS.map(count => (
          <RoundChoice
            key={count}
            role="radio"
            aria-label={t('duration.spoken.minutes', { count })}
            text={count}
            isSelected={count === minutes}
            onPress={() => onClose(count)}
          />
        ))}
      </View>
    </Sheet>
  );
};

const SnoozeLengthRow = ({ title, minutes, onChange }) => {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const openSheet = async () =>
    onChange((await openOverlay(SnoozeLengthSheet, { minutes })) ?? minutes);
  return (
    <ListRow
      icon={faHourglassHalf}
      title={title}
      value={t('duration.short.minutes', { count: minutes })}
      onPress={openSheet}
    />
  );
};

export default SnoozeLengthRow;
