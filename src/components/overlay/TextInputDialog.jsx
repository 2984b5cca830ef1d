import { useFormik } from 'formik';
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
      confirmLabel={submitLabel}
      confirmVariant={submitVariant}
      onConfirm={form.submitForm}
    >
      <TextField
        autoFocus
        value={form.values.text}
        error={error}
        onChangeText={text => form.setFieldValue('text', text)}
        onSubmitEditing={form.submitForm}
        {...inputProps}
      />
    </Dialog>
  );
};

export default TextInputDialog;
