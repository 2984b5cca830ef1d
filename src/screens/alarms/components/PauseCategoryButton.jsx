import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { canExclude } from '../../../domain/exclusions';
import { RANGE_ICONS, useExclusions } from '../../../hooks/useExclusions';
import { selectCategory } from '../../../store/selectors';

/** Shown while `filter` is a category with a repeating alarm that is on. */
const PauseCategoryButton = ({ filter }) => {
  const { t } = useTranslation();
  const { requestPause } = useExclusions();
  const category = useSelector(state => selectCategory(state, filter));
  const alarms = useSelector(
    state => state.alarms.filter(alarm => alarm.categoryId === filter),
    shallowEqual,
  );
  if (!category || !alarms.some(canExclude)) {
    return null;
  }
  const label = t('exclusions.pauseCategory', { name: category.name });
  return (
    <Button
      isCompact
      variant="plain"
      icon={RANGE_ICONS.pause}
      label={label}
      containerClassName="mx-4 mt-3"
      onPress={() => requestPause(label, alarms)}
    />
  );
};

export default PauseCategoryButton;
