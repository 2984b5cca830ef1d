import Dialog from './Dialog';

/** Closes with `true` when the user confirms a destructive action. */
const ConfirmDialog = ({ onClose, ...props }) => (
  <Dialog confirmVariant="danger" onConfirm={() => onClose(true)} {...props} />
);

export default ConfirmDialog;
