import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Footnote from '../../../components/Footnote';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import SectionTitle from '../../../components/SectionTitle';
import { useThemeColors } from '../../../hooks/useTheme';
import { useDataDeletion } from '../hooks/useDataDeletion';

const DataSection = () => {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { status, deleteAfterConfirmation, deleteData } = useDataDeletion();
  const isBusy = status === 'busy';
  return (
    <>
      <SectionTitle>{t('settings.data')}</SectionTitle>
      {status === 'failed' ? (
        <Notice
          icon={faRotateRight}
          title={t('settings.deleteAll.failedTitle')}
          message={t('settings.deleteAll.failedMessage')}
          onPress={deleteData}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon={faTrash}
            tone="danger"
            title={t(`settings.deleteAll.${isBusy ? 'busy' : 'action'}`)}
            aria-busy={isBusy}
            disabled={isBusy}
            trailing={
              isBusy && <ActivityIndicator aria-hidden color={colors.danger} />
            }
            onPress={deleteAfterConfirmation}
          />
        </RowGroup>
      )}
      <Footnote>{t('settings.privacy')}</Footnote>
    </>
  );
};

export default DataSection;
