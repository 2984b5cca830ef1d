import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { selectSoundingRings } from '../../store/selectors';
import { stopRing } from '../../store/thunks/rings';

/** Replaces the app after a render error. A ring can still be stopped here. */
const Recovery = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [ring] = useSelector(selectSoundingRings);
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={faTriangleExclamation}
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <View className="mt-6 min-w-[220px] gap-2">
            {ring && (
              <Button
                variant="danger"
                label={t('ringing.stop')}
                onPress={() => dispatch(stopRing(ring.alarmId))}
              />
            )}
            <Button
              label={t('recovery.retry')}
              onPress={() => resetErrorBoundary()}
            />
          </View>
        </EmptyState>
      </ScrollView>
    </Screen>
  );
};

export default Recovery;
