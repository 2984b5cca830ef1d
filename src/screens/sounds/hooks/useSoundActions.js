import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ActionSheet from '../../../components/overlay/ActionSheet';
import TextInputDialog from '../../../components/overlay/TextInputDialog';
import { MAX_SOUND_NAME_LENGTH } from '../../../constants/limits';
import { DEFAULT_SOUND_ID } from '../../../constants/sounds';
import { useOverlay } from '../../../context/OverlayContext';
import { useToast } from '../../../context/ToastContext';
import { normalizeName, validateName } from '../../../domain/names';
import { soundSchema } from '../../../domain/schemas';
import { useConfirm } from '../../../hooks/useConfirm';
import { selectAllSounds, selectSettings } from '../../../store/selectors';
import { soundRenamed } from '../../../store/slices/sounds';
import { deleteSound } from '../../../store/thunks/sounds';

/** Returns `openActions(sound, alarmCount)`, which offers Rename and Delete. */
export const useSoundActions = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const showToast = useToast();
  const sounds = useSelector(selectAllSounds);
  const { defaultSoundId } = useSelector(selectSettings);

  const renameSound = async sound => {
    const takenNames = sounds
      .filter(({ id }) => id !== sound.id)
      .map(({ name }) => name);
    const name = await openOverlay(TextInputDialog, {
      title: t('sounds.renameTitle'),
      initialText: sound.name,
      inputProps: {
        label: t('sounds.name'),
        placeholder: t('sounds.name'),
        maxLength: MAX_SOUND_NAME_LENGTH,
        selectTextOnFocus: true,
      },
      submitLabel: t('common.save'),
      getError: text => {
        const errors = validateName(
          text,
          soundSchema,
          takenNames,
          'sounds.nameTaken',
        );
        return errors.name && t(errors.name);
      },
    });
    if (name) {
      dispatch(soundRenamed({ soundId: sound.id, name: normalizeName(name) }));
    }
  };

  const deleteAfterConfirmation = async (sound, alarmCount) => {
    const { name } = sounds.find(({ id }) => id === DEFAULT_SOUND_ID);
    const isConfirmed = await confirm({
      title: t('sounds.deleteTitle'),
      message: [
        alarmCount > 0 && t('sounds.deleteInUse', { count: alarmCount, name }),
        sound.id === defaultSoundId && t('sounds.deleteDefault', { name }),
        t('sounds.deleteMessage', { name: sound.name }),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      dispatch(deleteSound(sound.id));
      showToast({ message: t('sounds.deleted') });
    }
  };

  return async (sound, alarmCount) => {
    const action = await openOverlay(ActionSheet, {
      title: sound.name,
      actions: [
        {
          name: 'rename',
          label: t('sounds.rename'),
          icon: faPen,
          run: renameSound,
        },
        {
          name: 'delete',
          label: t('common.delete'),
          icon: faTrash,
          tone: 'danger',
          run: deleteAfterConfirmation,
        },
      ],
    });
    await action?.run(sound, alarmCount);
  };
};
