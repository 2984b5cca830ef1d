import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { FADE_MS } from '../constants/theme';

// Fades replace motion, so they also run when the system reduces motion.
export const FADE_IN = FadeIn.duration(FADE_MS).reduceMotion(
  ReduceMotion.Never,
);
export const FADE_OUT = FadeOut.duration(FADE_MS).reduceMotion(
  ReduceMotion.Never,
);
