import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';
import { FADE_MS } from '../../../constants/theme';
import { useReducedMotion } from '../../../hooks/useStatus';

const SPRING_IN = FadeInDown.springify();
const FADE_IN = FadeIn.duration(FADE_MS);
const FADE_OUT = FadeOut.duration(FADE_MS);

const RowTransition = ({ children }) => (
  <Animated.View
    entering={useReducedMotion() ? FADE_IN : SPRING_IN}
    exiting={FADE_OUT}
  >
    {children}
  </Animated.View>
);

export default RowTransition;
