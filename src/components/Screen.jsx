import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../hooks/useTheme';
import GradientFill from './GradientFill';

const PageFill = memo(() => {
  const colors = useThemeColors();
  return (
    <GradientFill
      stops={[
        [0, colors.page],
        [1, colors['page-bottom']],
      ]}
      glows={[
        {
          color: colors['glow-top'],
          opacity: 1,
          cx: 100,
          cy: 4,
          rx: 95,
          ry: 36,
        },
        {
          color: colors['glow-bottom'],
          opacity: 1,
          cx: 0,
          cy: 74,
          rx: 85,
          ry: 38,
        },
      ]}
    />
  );
});

/** The page background, with its content clear of the status bar. */
const Screen = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <PageFill />
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        {children}
      </View>
    </View>
  );
};

export default Screen;
