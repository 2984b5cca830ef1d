import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/**
 * Fills its parent from top to bottom with `stops`, each `[offset, color, opacity]`,
 * leaning right by `slant`. Each of `glows` is `{ color, opacity, cx, cy, rx, ry }`
 * in percent of the parent.
 */
const GradientFill = ({ stops, slant = 0, glows = [] }) => {
  const id = useId();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x1={0.5 - slant}
            y1={0}
            x2={0.5 + slant}
            y2={1}
          >
            {stops.map(([offset, color, opacity = 1]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
          {glows.map(({ color, opacity }, index) => (
            <RadialGradient key={index} id={`${id}glow${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
        {glows.map(({ color, opacity, ...shape }, index) => (
          <Ellipse key={index} {...shape} fill={`url(#${id}glow${index})`} />
        ))}
      </Svg>
    </View>
  );
};

export default GradientFill;
