import { TextInput } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { MAX_FONT_SCALE } from './AppText';

/** A bare, themed text input; `label` is its accessible name. */
const AppTextInput = ({ label, className = '', ...props }) => {
  const colors = useThemeColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      selectionColor={colors['track-on']}
      returnKeyType="done"
      // No line height: on iOS it pushes single-line text off centre.
      className={`min-h-11 min-w-0 p-0 text-[1rem] text-ink ${className}`}
      {...props}
    />
  );
};

export default AppTextInput;
