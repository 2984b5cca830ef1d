import { useColorScheme } from 'react-native';
import { CATEGORY_COLORS_BY_HEX } from '../constants/categories';
import { THEME_COLORS } from '../constants/theme';

export const useThemeName = () =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

/** The color tokens as values, for SVG and props that take no class. */
export const useThemeColors = () => THEME_COLORS[useThemeName()];

/** The current theme's variant of a stored `colorHex`; muted when there is none. */
export const useCategoryColor = colorHex => {
  const themeName = useThemeName();
  return colorHex
    ? CATEGORY_COLORS_BY_HEX[colorHex][themeName]
    : THEME_COLORS[themeName].muted;
};
