import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from './useConfirm';

/**
 * Asks before any way back discards a form with `hasChanges`. Returns a function
 * that goes back without asking, for after a save.
 */
export const useDiscardGuard = hasChanges => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isFinishedRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    if (!isFinishedRef.current) {
      isFinishedRef.current = true;
      Keyboard.dismiss();
      navigation.goBack();
    }
  };
};
