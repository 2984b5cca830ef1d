import { useEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../constants/theme';
import { useReducedMotion } from './useStatus';

/** A shared value that springs to `target`, or jumps there with reduced motion. */
export const useSpringValue = target => {
  const isMotionReduced = useReducedMotion();
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(isMotionReduced ? target : withSpring(target, SPRING));
  }, [isMotionReduced, target, value]);
  return value;
};
