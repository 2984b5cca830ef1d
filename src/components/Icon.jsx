import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';

/** A decorative icon in the color token `tone`, or in `color` if given. */
const Icon = ({ icon, size = 16, tone = 'ink', color }) => {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={color ?? colors[tone]} />
    </View>
  );
};

export default memo(Icon);
