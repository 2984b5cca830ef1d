import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { View } from 'react-native';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import ProgressRing from '../../../components/ProgressRing';
import { NIGHT_HOUR } from '../../../constants/theme';
import { useStatus } from '../../../hooks/useStatus';
import { formatTimeParts } from '../../../localization/formatTime';
import { useExampleRings } from '../hooks/useExampleRings';
import PreviewFrame, { PreviewText } from './PreviewFrame';

/** The inline widget above the circular and rectangular ones. */
const LockWidgetPreview = () => {
  const { nextRing, remainingText } = useExampleRings();
  const { digits } = formatTimeParts(nextRing.time, useStatus('is24HourClock'));
  return (
    <PreviewFrame
      hour={NIGHT_HOUR}
      className="items-center gap-4 rounded-field py-5"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={faBell} size={13} tone="on-sky" />
        <PreviewText size={15}>
          {`${nextRing.timeText} · ${nextRing.label}`}
        </PreviewText>
      </View>
      <View className="flex-row items-center gap-6">
        <ProgressRing
          size={66}
          thickness={5}
          progress={0.7}
          tone="on-sky"
          trackTone="sky-fill"
        >
          <Icon icon={faBell} size={11} tone="on-sky" />
          <PreviewText size={15} weight="semibold">
            {digits}
          </PreviewText>
        </ProgressRing>
        <View>
          <PreviewText size={15} weight="semibold">
            {nextRing.label}
          </PreviewText>
          <ClockTime time={nextRing.time} size={21} tone="on-sky" />
          <PreviewText>{remainingText}</PreviewText>
        </View>
      </View>
    </PreviewFrame>
  );
};

export default LockWidgetPreview;
