import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ClockTime from '../../../components/ClockTime';
import Icon from '../../../components/Icon';
import { useExampleRings } from '../hooks/useExampleRings';
import PreviewFrame, { PreviewText } from './PreviewFrame';

const LAYOUTS = {
  small: { className: 'h-[150px] w-[150px] flex-row self-center', rowCount: 0 },
  medium: { className: 'h-[150px] flex-row', rowCount: 3, isStacked: true },
  large: { className: '', rowCount: 6 },
};

const LaterRingRow = ({ ring, isStacked }) => (
  <View className="flex-row items-center gap-2">
    <Icon icon={ring.icon} size={13} tone="on-sky" />
    <View
      className={`flex-1 ${isStacked ? '' : 'flex-row-reverse justify-between py-1.5'}`}
    >
      <PreviewText size={12} weight="semibold">
        {`${ring.dayText} ${ring.timeText}`}
      </PreviewText>
      <PreviewText size={12}>{ring.label}</PreviewText>
    </View>
  </View>
);

const HomeWidgetPreview = ({ size }) => {
  const { t } = useTranslation();
  const { nextRing, laterRings, remainingText } = useExampleRings();
  const { className, rowCount, isStacked } = LAYOUTS[size];
  return (
    <PreviewFrame
      hour={nextRing.time.hour}
      className={`gap-2 rounded-card p-3 ${className}`}
    >
      <View className="justify-between gap-3 p-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={nextRing.icon} size={13} tone="on-sky" />
          <PreviewText weight="semibold">{nextRing.label}</PreviewText>
        </View>
        <View>
          <PreviewText>{t('calendar.tomorrow')}</PreviewText>
          <ClockTime time={nextRing.time} size={36} tone="on-sky" />
          <PreviewText weight="semibold">{remainingText}</PreviewText>
        </View>
      </View>
      {rowCount > 0 && (
        <View
          className={`justify-evenly rounded-field bg-sky-shade px-2.5 py-1 ${isStacked ? 'ml-auto max-w-[156px] flex-1' : ''}`}
        >
          {laterRings.slice(0, rowCount).map((ring, index) => (
            <LaterRingRow key={index} ring={ring} isStacked={isStacked} />
          ))}
        </View>
      )}
    </PreviewFrame>
  );
};

export default HomeWidgetPreview;
