import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import ProgressRing from '../../../components/ProgressRing';
import { PREVIEW_BUTTON_SIZE } from './PreviewButton';

const ImportProgressRow = ({ fileName, percent }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      accessible
      role="progressbar"
      aria-label={t('sounds.importingFile', { name: fileName })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      leading={
        <ProgressRing
          size={PREVIEW_BUTTON_SIZE}
          thickness={4}
          progress={percent / 100}
          tone="primary"
          trackTone="divider"
        >
          <Icon icon={faArrowDown} size={14} tone="primary" />
        </ProgressRing>
      }
      title={fileName}
      subtitle={t('sounds.importing', { percent })}
    />
  );
};

export default ImportProgressRow;
