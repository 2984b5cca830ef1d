import { View } from 'react-native';
import { useStatus } from '../hooks/useStatus';
import { formatTimeParts } from '../localization/formatTime';
import AppText from './AppText';

export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

const MIN_PERIOD_SIZE = 15;

/**
 * A time of day with a smaller AM or PM. It grows with the user's text size only
 * as far as `maxSize`, which its caller has room for, so it is never cut off.
 */
const ClockTime = ({ time, size, maxSize = size, tone }) => {
  const fontScale = useStatus('fontScale');
  const { digits, period } = formatTimeParts(time, useStatus('is24HourClock'));
  const fontSize = Math.min(size * Math.max(fontScale, 1), maxSize);
  return (
    <View className="flex-row items-baseline">
      <AppText
        size={fontSize}
        weight="medium"
        tone={tone}
        style={{ ...TABULAR_FIGURES, letterSpacing: fontSize * -0.03 }}
      >
        {digits}
      </AppText>
      {period && (
        <AppText
          size={Math.max(MIN_PERIOD_SIZE, fontSize * 0.38)}
          weight="medium"
          tone={tone}
          style={{ paddingLeft: fontSize * 0.12 }}
        >
          {period}
        </AppText>
      )}
    </View>
  );
};

export default ClockTime;
