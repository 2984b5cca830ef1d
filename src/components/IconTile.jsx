import { View } from 'react-native';
import { useThemeColors, useThemeName } from '../hooks/useTheme';
import Icon from './Icon';

const TINT_ALPHA_HEX = '26';

// On a light tint, the plain color falls just short of a 4.5:1 contrast.
const GLYPH_BRIGHTNESS = { light: 0.88, dark: 1 };

const scaleColor = (colorHex, factor) =>
  `rgb(${colorHex.match(/\w\w/g).map(channel => Math.round(parseInt(channel, 16) * factor))})`;

/** An icon on a tint of its own color: the token `tone`, or `color` if given. */
const IconTile = ({ icon, size = 32, tone = 'primary', color }) => {
  const colors = useThemeColors();
  const iconColor = color ?? colors[tone];
  const glyphColor = scaleColor(iconColor, GLYPH_BRIGHTNESS[useThemeName()]);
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
      <Icon icon={icon} size={Math.round(size * 0.47)} color={glyphColor} />
    </View>
  );
};

export default IconTile;
