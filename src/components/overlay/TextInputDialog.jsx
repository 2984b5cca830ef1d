import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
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
      const error = getError(text);
      return error ? { text: error } : {};
    },
    onSubmit: ({ text }) => onClose(text),
  });
  return (
    <Dialog
      title={title}
      message={message}
      buttons={
        <>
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
    >
      <TextField
        autoFocus
        value={form.values.text}
        error={form.submitCount > 0 && form.errors.text}
        onChangeText={text => form.setFieldValue('text', text)}
        onSubmitEditing={form.submitForm}
        {...inputProps}
      />
    </Dialog>
  );
};

export default TextInputDialog;
