import { View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import Icon from './Icon';

const TINT_ALPHA_HEX = '26';

/** An icon on a tint of its own color: the token `tone`, or `color` if given. */
const IconTile = ({ icon, size = 32, tone = 'primary', color }) => {
  const colors = useThemeColors();
  const iconColor = color ?? colors[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        backgroundColor: `${iconColor}${TINT_ALPHA_HEX}`,
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={iconColor} />
    </View>
  );
};

export default IconTile;
