import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHaptics } from '../hooks/useHaptics';
import { useLargeText } from '../hooks/useStatus';
import AppTextInput from './AppTextInput';
import IconButton from './IconButton';

/**
 * A whole number that can be stepped or typed. Typed text that is not a whole
 * number reaches `onChange` as text, for the caller's validation to refuse.
 */
const Stepper = ({ label, value, min, max, onChange }) => {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const inputWidthClass = useLargeText() ? 'w-16' : 'w-11';

  const stepBy = delta => {
    playHaptic('tick');
    onChange(Math.min(max, Math.max(min, (Number(value) || 0) + delta)));
  };

  return (
    <View className="flex-row items-center self-start rounded-field bg-control">
      <IconButton
        icon={faMinus}
        size={13}
        label={t('common.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => stepBy(-1)}
      />
      <AppTextInput
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        className={`text-center font-semibold ${inputWidthClass}`}
        value={String(value)}
        onChangeText={text =>
          onChange(/^\s*\d+\s*$/.test(text) ? Number(text) : text)
        }
      />
      <IconButton
        icon={faPlus}
        size={13}
        label={t('common.increase', { name: label })}
        disabled={value >= max}
        onPress={() => stepBy(1)}
      />
    </View>
  );
};

export default Stepper;
