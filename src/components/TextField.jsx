import { View } from 'react-native';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';

/** A filled input with its `error` beneath, and a counter if it has a `maxLength`. */
const TextField = ({ error, value, maxLength, ...props }) => (
  <View className="gap-2">
    <View className="min-h-[54px] flex-row items-center gap-3 rounded-field bg-control px-4">
      <AppTextInput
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

export default TextField;
