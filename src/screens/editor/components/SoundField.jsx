import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import { DEFAULT_SOUND_ID } from '../../../constants/sounds';
import { useRouteResult } from '../../../hooks/useRouteResult';
import { selectSound } from '../../../store/selectors';

const SoundField = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ value: soundId }, , { setValue }] = useField('soundId');
  // The sound can be deleted while the editor is open.
  const sound = useSelector(
    state =>
      selectSound(state, soundId) ?? selectSound(state, DEFAULT_SOUND_ID),
  );
  const resultTarget = useRouteResult('chosenSoundId', setValue);

  return (
    <ListRow
      icon={faMusic}
      title={t('editor.sound')}
      value={sound.name}
      onPress={() =>
        navigation.navigate('SoundPicker', { soundId, resultTarget })
      }
    />
  );
};

export default SoundField;
