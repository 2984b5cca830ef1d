import { View } from 'react-native';
import { useThemeColors, useThemeName } from '../hooks/useTheme';
import Icon from './Icon';

// These keep every category color at a 4.5:1 contrast with its own tint.
const TINTS = {
  light: { alphaHex: '26', glyphBrightness: 0.88 },
  dark: { alphaHex: '1A', glyphBrightness: 1.08 },
};

const scaleColor = (colorHex, factor) =>
  `rgb(${colorHex.match(/\w\w/g).map(channel => Math.min(255, Math.round(parseInt(channel, 16) * factor)))})`;

/** An icon on a tint of its own color: the token `tone`, or `color` if given. */
const IconTile = ({ icon, size = 32, tone = 'primary', color }) => {
  const colors = useThemeColors();
  const iconColor = color ?? colors[tone];
  const { alphaHex, glyphBrightness } = TINTS[useThemeName()];
  const glyphColor = scaleColor(iconColor, glyphBrightness);
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        backgroundColor: `${iconColor}${alphaHex}`,
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={glyphColor} />
    </View>
  );
};

export default IconTile;
