import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import packageManifest from '../../../package.json';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import SnoozeLengthRow from '../../components/SnoozeLengthRow';
import ToggleRow from '../../components/ToggleRow';
import { useServices } from '../../context/ServicesContext';
import { selectSettings, selectSound } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import DataSection from './components/DataSection';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const { platform } = useServices().deviceSettings;
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const defaultSound = useSelector(state =>
    selectSound(state, settings.defaultSoundId),
  );
  const createSetter = name => value =>
    dispatch(settingsChanged({ [name]: value }));

  return (
    <ScrollScreen title={t('settings.title')}>
      <SectionTitle>{t('settings.newAlarms')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon={faMusic}
          title={t('settings.defaultSound')}
          value={defaultSound.name}
          onPress={() => navigation.navigate('SoundPicker')}
        />
        <SnoozeLengthRow
          title={t('settings.defaultSnooze')}
          minutes={settings.defaultSnoozeMinutes}
          onChange={createSetter('defaultSnoozeMinutes')}
        />
      </RowGroup>
      <SectionTitle>{t('settings.general')}</SectionTitle>
      <RowGroup>
        {platform === 'android' && (
          <ToggleRow
            icon={faArrowTrendUp}
            title={t('settings.gradualVolume')}
            subtitle={t('settings.gradualVolumeHint')}
            isOn={settings.gradualVolume}
            onChange={createSetter('gradualVolume')}
          />
        )}
        <ToggleRow
          icon={faHandPointer}
          title={t('settings.haptics')}
          subtitle={t(`settings.hapticsHint.${platform}`)}
          isOn={settings.haptics}
          onChange={createSetter('haptics')}
        />
        <ListRow
          icon={faShapes}
          title={t('widgets.title')}
          onPress={() => navigation.navigate('WidgetsInfo')}
        />
      </RowGroup>
      <SectionTitle>{t('settings.about')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon={faCircleInfo}
          title={t('settings.version')}
          value={packageManifest.version}
        />
        <ListRow
          icon={faFileLines}
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <DataSection />
    </ScrollScreen>
  );
};

export default Settings;
