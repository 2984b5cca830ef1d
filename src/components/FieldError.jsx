import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import StatusLine from './StatusLine';

/** Shows and announces `message`; renders nothing without one. */
const FieldError = ({ message }) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <StatusLine icon={faCircleExclamation} tone="danger" text={message} />
  ) : null;
};

export default FieldError;
