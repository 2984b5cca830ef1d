import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AddRow from '../../components/AddRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import { BUILT_IN_SOUNDS } from '../../constants/sounds';
import DefaultSoundCard from './components/DefaultSoundCard';
import ImportProgressRow from './components/ImportProgressRow';
import { PREVIEW_BUTTON_SIZE } from './components/PreviewButton';
import SoundRow from './components/SoundRow';
import { useSoundActions } from './hooks/useSoundActions';
import { useSoundChoice } from './hooks/useSoundChoice';
import { useSoundImport } from './hooks/useSoundImport';
import { useSoundPreview } from './hooks/useSoundPreview';

/**
 * Route params: `soundId` and `resultTarget` to choose an alarm's sound instead
 * of the default sound, and `openedFile` to import it.
 */
const SoundPicker = () => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const importedSounds = useSelector(state => state.sounds);
  const { isForAlarm, selectedSoundId, chooseSound } = useSoundChoice();
  const { playback, playPreview, stopPreview } = useSoundPreview();
  const { imports, failure, dismissFailure, pickAndImport } = useSoundImport(
    sound => isForAlarm && chooseSound(sound.id),
  );
  const openActions = useSoundActions();

  useEffect(() => {
    if (failure) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [failure]);

  const renderSound = sound => (
    <SoundRow
      key={sound.id}
      sound={sound}
      isSelected={sound.id === selectedSoundId}
      isDefaultShown={!isForAlarm}
      playback={playback?.soundId === sound.id ? playback : null}
      onSelect={() => {
        chooseSound(sound.id);
        playPreview(sound);
      }}
      onPlay={() => playPreview(sound)}
      onStop={stopPreview}
      onOpenActions={alarmCount => {
        stopPreview();
        openActions(sound, alarmCount);
      }}
    />
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      title={t(isForAlarm ? 'sounds.alarmTitle' : 'sounds.libraryTitle')}
    >
      {failure && (
        <View className="-mb-3 pt-2">
          <Notice
            icon={faTriangleExclamation}
            {...failure}
            onDismiss={dismissFailure}
          />
        </View>
      )}
      {!isForAlarm && <DefaultSoundCard soundId={selectedSoundId} />}
      <View
        role="radiogroup"
        aria-label={t(
          isForAlarm ? 'sounds.alarmTitle' : 'settings.defaultSound',
        )}
      >
        <SectionTitle>{t('sounds.imported')}</SectionTitle>
        <RowGroup>
          {importedSounds.map(renderSound)}
          {imports.map(({ soundId, ...props }) => (
            <ImportProgressRow key={`import-${soundId}`} {...props} />
          ))}
          <AddRow
            title={t('sounds.import')}
            subtitle={t('sounds.importHint')}
            markSize={PREVIEW_BUTTON_SIZE}
            onPress={() => {
              stopPreview();
              pickAndImport();
            }}
          />
        </RowGroup>
        <SectionTitle>{t('sounds.builtIn')}</SectionTitle>
        <RowGroup>{BUILT_IN_SOUNDS.map(renderSound)}</RowGroup>
      </View>
    </ScrollScreen>
  );
};

export default SoundPicker;
