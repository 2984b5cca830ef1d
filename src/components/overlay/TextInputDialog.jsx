import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../Button';
import TextField from '../TextField';
import Dialog from './Dialog';

/**
 * Closes with the typed text once `getError(text)` returns no message.
 * `inputProps` go to the TextField.
 */
const TextInputDialog = ({
  title,
  message,
  initialText = '',
  inputProps,
  submitLabel,
  submitVariant,
  getError,
  onClose,
}) => {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { text: initialText },
    validate: ({ text }) => {
      const errorMessage = getError(text);
      return errorMessage ? { text: errorMessage } : {};
    },
    onSubmit: ({ text }) => onClose(text),
  });
  const error = form.submitCount > 0 && form.errors.text;
  return (
    <Dialog
      title={title}
      message={message}
      buttons={
        <>
          {/* Outside the scrolling part, so that a long message cannot hide it. */}
          <View className="-mt-2 pb-3">
            <TextField
              autoFocus
              aria-invalid={Boolean(error)}
              value={form.values.text}
              error={error}
              onChangeText={text => form.setFieldValue('text', text)}
              onSubmitEditing={form.submitForm}
              {...inputProps}
            />
          </View>
          <Button
            variant={submitVariant}
            label={submitLabel}
            onPress={form.submitForm}
          />
          <Button
            variant="plain"
            label={t('common.cancel')}
            onPress={() => onClose()}
          />
        </>
      }
    />
  );
};

export default TextInputDialog;
