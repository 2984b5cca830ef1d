import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { useSurfaceClass } from '../hooks/useSurfaceClass';

const Card = ({ className = '', ...props }) => {
  const fillClass = useSurfaceClass();
  return (
    <View
      className={`rounded-card border border-edge ${fillClass} ${className}`}
      style={SHADOWS.card}
      {...props}
    />
  );
};

export default Card;
