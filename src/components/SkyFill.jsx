import { memo } from 'react';
import { SKIES } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';
import GradientFill from './GradientFill';

const STOP_OFFSETS = [0, 0.55, 1];

const SHAPES = {
  banner: { slant: 0.2, glow: { cx: 88, cy: 112, rx: 52, ry: 70 } },
  screen: { slant: 0, glow: { cx: 50, cy: 104, rx: 95, ry: 22 } },
};

/** The sky at `hour`, so that 7 AM and 7 PM cannot be confused. */
const SkyFill = ({ hour, shape = 'banner' }) => {
  const colors = useThemeColors();
  const sky = SKIES.find(({ lastHour }) => hour <= lastHour) ?? SKIES[0];
  const { slant, glow } = SHAPES[shape];
  return (
    <GradientFill
      stops={sky.stops.map((color, index) => [STOP_OFFSETS[index], color])}
      slant={slant}
      glows={
        sky.hasGlow
          ? [{ ...glow, color: colors['sky-glow'], opacity: 0.7 }]
          : []
      }
    />
  );
};

export default memo(SkyFill);
