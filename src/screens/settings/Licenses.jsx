import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import { useOverlay } from '../../context/OverlayContext';
import LicenseSheet from './components/LicenseSheet';
// Written by scripts/licenses/generateLicenses.js.
import licenses from './licenses.json';

const Licenses = () => {
  const { t } = useTranslation();
  const openOverlay = useOverlay();

  const renderNotice = notice => (
    <ListRow
      key={notice.name}
      title={notice.name}
      subtitle={notice.license}
      onPress={() => openOverlay(LicenseSheet, notice)}
    />
  );

  return (
    <ScrollScreen title={t('licenses.title')}>
      <SectionTitle>{t('licenses.assets')}</SectionTitle>
      <RowGroup>{licenses.assets.map(renderNotice)}</RowGroup>
      <SectionTitle>{t('licenses.libraries')}</SectionTitle>
      <RowGroup>{licenses.libraries.map(renderNotice)}</RowGroup>
    </ScrollScreen>
  );
};

export default Licenses;
