import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { selectHasEnabledAlarm } from '../../../store/selectors';
import { statusChanged } from '../../../store/slices/status';
import { syncAlarms } from '../../../store/syncAlarms';

/** Everything that could keep an alarm from ringing, most serious first. */
const Notices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const status = useSelector(state => state.status);
  const hasEnabledAlarm = useSelector(selectHasEnabledAlarm);
  const openHelp = () => navigation.navigate('PermissionHelp');
  const retry = () => dispatch(syncAlarms());

  const notices = [
    status.permission === 'denied' && {
      name: 'permission',
      icon: faBellSlash,
      onPress: openHelp,
    },
    status.permission === 'undecided' &&
      hasEnabledAlarm && {
        name: 'undecided',
        icon: faBellSlash,
        onPress: openHelp,
      },
    status.permission === 'granted' &&
      status.ringWarnings.length > 0 && {
        name: 'ringWarning',
        icon: faTriangleExclamation,
        tone: 'warning',
        onPress: openHelp,
      },
    status.hasSchedulerError && {
      name: 'scheduler',
      icon: faRotateRight,
      onPress: retry,
    },
    status.hasStorageError && {
      name: 'storage',
      icon: faRotateRight,
      onPress: retry,
    },
    status.hasDamagedData && {
      name: 'damagedData',
      icon: faTriangleExclamation,
      tone: 'warning',
      onDismiss: () => dispatch(statusChanged({ hasDamagedData: false })),
    },
  ];

  return notices
    .filter(Boolean)
    .map(({ name, ...props }) => (
      <Notice
        key={name}
        title={t(`notices.${name}.title`)}
        message={t(`notices.${name}.message`)}
        {...props}
      />
    ));
};

export default Notices;
