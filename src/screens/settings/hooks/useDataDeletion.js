import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import TextInputDialog from '../../../components/overlay/TextInputDialog';
import { useOverlay } from '../../../context/OverlayContext';
import { useToast } from '../../../context/ToastContext';
import { isSameName } from '../../../domain/names';
import { deleteAllData } from '../../../store/thunks/deleteAllData';

/** `status` is `idle`, `busy` or `failed`. `deleteData` retries without asking again. */
export const useDataDeletion = () => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deleteAll' });
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const showToast = useToast();
  const [status, setStatus] = useState('idle');

  const deleteData = async () => {
    setStatus('busy');
    const isDeleted = await dispatch(deleteAllData());
    const message = t(isDeleted ? 'done' : 'failedTitle');
    setStatus(isDeleted ? 'idle' : 'failed');
    if (!navigation.isFocused()) {
      showToast({ message, isError: !isDeleted });
    } else if (isDeleted) {
      showToast({ message });
      navigation.popToTop();
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  };

  const deleteAfterConfirmation = async () => {
    const word = t('word');
    const typedText = await openOverlay(TextInputDialog, {
      title: t('title'),
      message: t('message', { word }),
      inputProps: {
        label: t('inputLabel', { word }),
        placeholder: t('inputLabel', { word }),
        // On a small phone the keyboard would hide the warning before it is read.
        autoFocus: false,
        autoCapitalize: 'characters',
        autoCorrect: false,
      },
      submitLabel: t('confirm'),
      submitVariant: 'danger',
      getError: text => !isSameName(text, word) && t('mismatch', { word }),
    });
    if (typedText) {
      await deleteData();
    }
  };

  return { status, deleteAfterConfirmation, deleteData };
};
