import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconTile from '../../../components/IconTile';
import { NIGHT_HOUR } from '../../../constants/theme';
import { useExampleRings } from '../hooks/useExampleRings';
import PreviewFrame, { PreviewText } from './PreviewFrame';

const CountdownPreview = () => {
  const { t } = useTranslation();
  const { nextRing } = useExampleRings();
  return (
    <PreviewFrame
      hour={NIGHT_HOUR}
      className="flex-row items-center gap-2.5 rounded-field px-3 py-4"
    >
      <IconTile icon={nextRing.icon} size={40} tone="sky-glow" />
      <View className="flex-1">
        <PreviewText size={15} weight="semibold">
          {nextRing.label}
        </PreviewText>
        <PreviewText>
          {t('widgets.example.ringsAt', { time: nextRing.timeText })}
        </PreviewText>
      </View>
      <PreviewText size={28}>{t('widgets.example.countdown')}</PreviewText>
    </PreviewFrame>
  );
};

export default CountdownPreview;
