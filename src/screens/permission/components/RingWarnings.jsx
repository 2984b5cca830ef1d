import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';

const ICONS = {
  fullScreenBlocked: faExpand,
  alarmVolumeMuted: faVolumeXmark,
  doNotDisturb: faMoon,
};

/** Each warning opens the system screen that fixes it. */
const RingWarnings = ({ warnings }) => {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  return (
    <RowGroup>
      {warnings.map(warning => (
        <ListRow
          key={warning}
          icon={ICONS[warning]}
          tone="warning"
          title={t(`permission.warnings.${warning}.title`)}
          subtitle={t(`permission.warnings.${warning}.message`)}
          onPress={() => deviceSettings.openSystemSettings(warning)}
        />
      ))}
    </RowGroup>
  );
};

export default RingWarnings;
