import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionTitle from '../../../components/SectionTitle';
import {
  RANGE_ICONS,
  useCurrentRanges,
  useExclusions,
} from '../../../hooks/useExclusions';
import { useStatus } from '../../../hooks/useStatus';
import { formatLabel } from '../../../localization/formatAlarm';
import { formatRange } from '../../../localization/formatRange';

/**
 * Skips and pauses of the saved `alarm`; they apply at once, without Save. A
 * changed time or rule will clear a skip, so `canSkip` is false then.
 */
const ExclusionOptions = ({ alarm, canSkip }) => {
  const { t } = useTranslation();
  const today = useStatus('today');
  const { skipNext, requestPause, removeRange, getRemoveLabel } =
    useExclusions();
  const ranges = useCurrentRanges(alarm).filter(
    range => canSkip || range.kind !== 'skip',
  );
  const isSkipping = ranges.some(range => range.kind === 'skip');
  return (
    <View className="-mt-2">
      <SectionTitle>{t('exclusions.title')}</SectionTitle>
      <RowGroup>
        {ranges.map(range => (
          <ListRow
            key={`${range.kind} ${range.startDate}`}
            aria-label={`${formatRange(range, today)}, ${getRemoveLabel(range)}`}
            icon={RANGE_ICONS[range.kind]}
            tone="warning"
            title={formatRange(range, today)}
            control={
              <AppText size="secondary" weight="semibold" tone="primary">
                {getRemoveLabel(range)}
              </AppText>
            }
            trailing={null}
            onPress={() => removeRange(alarm, range)}
          />
        ))}
        {canSkip && !isSkipping && (
          <ListRow
            icon={RANGE_ICONS.skip}
            title={t('exclusions.skipNext')}
            trailing={null}
            onPress={() => skipNext(alarm)}
          />
        )}
        <ListRow
          icon={RANGE_ICONS.pause}
          title={t('exclusions.pause')}
          onPress={() =>
            requestPause(
              t('exclusions.pauseTitle', { name: formatLabel(alarm) }),
              [alarm],
            )
          }
        />
      </RowGroup>
    </View>
  );
};

export default ExclusionOptions;
