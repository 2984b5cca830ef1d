import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColors } from '../hooks/useTheme';

/** A ring filled clockwise to `progress` (0 to 1) around `children`. */
const ProgressRing = ({
  size,
  thickness,
  progress,
  tone,
  trackTone,
  children,
}) => {
  const colors = useThemeColors();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackTone]} />
        <Circle
          {...circle}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - progress)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
};

export default ProgressRing;
