import { Text } from 'react-native';

export const MAX_FONT_SCALE = 2;

const SIZE_CLASSES = {
  title: 'text-title',
  heading: 'text-heading',
  headline: 'text-headline',
  body: 'text-body',
  secondary: 'text-secondary',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  danger: 'text-danger',
  warning: 'text-warning',
  'on-primary': 'text-on-primary',
  'on-danger': 'text-on-danger',
  'on-sky': 'text-on-sky',
  'on-sky-inverse': 'text-on-sky-inverse',
  'on-toast': 'text-on-toast',
  'toast-accent': 'text-toast-accent',
};

const getFixedStyle = fontSize => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
});

/**
 * Text that follows the user's text size. A numeric `size` is exact instead, for
 * text that is large already or sits in a fixed grid.
 */
const AppText = ({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className = '',
  style,
  ...props
}) => {
  const isFixed = typeof size === 'number';
  return (
    <Text
      allowFontScaling={!isFixed}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size] ?? ''} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={isFixed ? { ...getFixedStyle(size), ...style } : style}
      {...props}
    />
  );
};

export default AppText;
