import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { useStatus } from '../../../hooks/useStatus';
import { ensurePermission } from '../../../store/thunks/permission';

const PermissionRequest = () => {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  const dispatch = useDispatch();
  const isUndecided = useStatus('permission') === 'undecided';
  return (
    <>
      <RowGroup>
        <ListRow icon={faMoon} title={t('permission.benefits.silent')} />
        <ListRow
          icon={faMobileScreen}
          title={t('permission.benefits.lockScreen')}
        />
        <ListRow icon={faLock} title={t('permission.benefits.private')} />
      </RowGroup>
      {isUndecided ? (
        <Button
          label={t('permission.allow')}
          onPress={() => dispatch(ensurePermission())}
        />
      ) : (
        <>
          <AppText weight="medium" className="px-2 text-center">
            {t(`permission.steps.${deviceSettings.platform}`)}
          </AppText>
          <Button
            label={t('permission.openSettings')}
            onPress={() => deviceSettings.openSystemSettings('permission')}
          />
        </>
      )}
    </>
  );
};

export default PermissionRequest;
