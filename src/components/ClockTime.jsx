import { useStatus } from '../hooks/useStatus';
import { formatTimeParts } from '../localization/formatTime';
import AppText from './AppText';

export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/**
 * A time of day with a smaller AM or PM. It grows with the user's text size only
 * as far as `maxSize`, which its caller has room for, so it is never cut off.
 */
const ClockTime = ({ time, size, maxSize = size, tone }) => {
  const fontScale = useStatus('fontScale');
  const { digits, period } = formatTimeParts(time, useStatus('is24HourClock'));
  const fontSize = Math.min(size * Math.max(fontScale, 1), maxSize);
  const periodStyle = {
    fontSize: Math.max(15, fontSize * 0.38),
    letterSpacing: 0,
  };
  return (
    <AppText
      size={fontSize}
      weight="medium"
      tone={tone}
      style={{ ...TABULAR_FIGURES, letterSpacing: fontSize * -0.03 }}
    >
      {digits}
      {period && (
        <AppText
          size={fontSize}
          weight="medium"
          tone={tone}
          style={periodStyle}
        >
          {`\u00A0${period}`}
        </AppText>
      )}
    </AppText>
  );
};

export default ClockTime;
