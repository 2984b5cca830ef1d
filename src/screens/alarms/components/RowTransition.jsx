import Animated, { FadeInDown } from 'react-native-reanimated';
import { FADE_IN, FADE_OUT } from '../../../components/fadeAnimations';
import { useReducedMotion } from '../../../hooks/useStatus';

const SPRING_IN = FadeInDown.springify();

const RowTransition = ({ children }) => (
  <Animated.View
    entering={useReducedMotion() ? FADE_IN : SPRING_IN}
    exiting={FADE_OUT}
  >
    {children}
  </Animated.View>
);

export default RowTransition;
