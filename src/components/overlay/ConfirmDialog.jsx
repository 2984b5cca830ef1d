import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Dialog from './Dialog';

/** Closes with `true` when the user confirms a destructive action. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      message={message}
      buttons={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button
            variant="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
          />
        </>
      }
    />
  );
};

export default ConfirmDialog;
