import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FADE_MS } from '../constants/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';

/** A dialog's input, with its `error` beneath and a counter if it has a `maxLength`. */
const TextField = ({ autoFocus, error, value, maxLength, ...props }) => {
  const inputRef = useRef(null);

  // TextInput's own `autoFocus` runs before an Android Modal's window has focus,
  // when a request for the keyboard is ignored.
  useEffect(() => {
    if (!autoFocus) {
      return undefined;
    }
    const timerId = setTimeout(() => inputRef.current.focus(), FADE_MS);
    return () => clearTimeout(timerId);
  }, [autoFocus]);

  return (
    <View className="gap-2">
      <View className="min-h-[54px] flex-row items-center gap-3 rounded-field bg-control px-4">
        <AppTextInput
          ref={inputRef}
          className="flex-1 font-medium"
          aria-invalid={Boolean(error)}
          value={value}
          maxLength={maxLength}
          {...props}
        />
        {maxLength !== undefined && (
          <AppText aria-hidden size="secondary" tone="muted">
            {`${value.length}/${maxLength}`}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
};

export default TextField;
