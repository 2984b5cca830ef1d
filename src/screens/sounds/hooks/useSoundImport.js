import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { importSound } from '../../../store/thunks/sounds';
import { formatImportError } from '../formatSound';

/**
 * Imports picked files and the route's `openedFile`. `imports` are the running
 * ones, each `{ soundId, fileName, percent }`. An import outlives the screen;
 * `onImported` is called only while the screen is in front.
 */
export const useSoundImport = onImported => {
  const { t } = useTranslation();
  const { soundImporter } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const openedFile = useRoute().params?.openedFile;
  const [imports, setImports] = useState([]);
  const [failure, setFailure] = useState(null);
  const isPickerOpenRef = useRef(false);

  const reportError = error => {
    const { title, message } = formatImportError(error);
    playHaptic('error');
    if (navigation.isFocused()) {
      setFailure({ title, message });
      AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    } else {
      showToast({ message: title, isError: true });
    }
  };

  const importFile = async file => {
    const soundId = createUuid();
    const fallbackName = t('sounds.unnamed');
    const onProgress = progress =>
      setImports(items =>
        items.map(item =>
          item.soundId === soundId
            ? { ...item, percent: Math.round(progress * 100) }
            : item,
        ),
      );
    setFailure(null);
    setImports(items => [
      ...items,
      { soundId, fileName: file.name || fallbackName, percent: 0 },
    ]);
    try {
      const sound = await dispatch(
        importSound(file, { soundId, fallbackName, onProgress }),
      );
      showToast({ message: t('sounds.importDone', { name: sound.name }) });
      if (navigation.isFocused()) {
        onImported(sound);
      }
    } catch (error) {
      reportError(error);
    }
    setImports(items => items.filter(item => item.soundId !== soundId));
  };

  const pickAndImport = async () => {
    // The system picker rejects a second request, as from a double tap.
    if (isPickerOpenRef.current) {
      return;
    }
    isPickerOpenRef.current = true;
    const file = await soundImporter.pickFile().catch(reportError);
    isPickerOpenRef.current = false;
    if (file) {
      importFile(file);
    }
  };

  const importOpenedFile = useEffectEvent(({ uri }) => {
    navigation.setParams({ openedFile: undefined });
    soundImporter.getFile(uri).then(importFile, reportError);
  });

  useEffect(() => {
    if (openedFile) {
      importOpenedFile(openedFile);
    }
  }, [openedFile]);

  return {
    imports,
    failure,
    dismissFailure: () => setFailure(null),
    pickAndImport,
  };
};
