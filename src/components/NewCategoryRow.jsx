import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_CUSTOM_CATEGORY_COUNT } from '../constants/limits';
import { selectIsCategoryLimitReached } from '../store/slices/categories';
import AddRow from './AddRow';

/** At the category limit it is disabled and says why. */
const NewCategoryRow = ({ subtitle, ...props }) => {
  const { t } = useTranslation();
  const isLimitReached = useSelector(selectIsCategoryLimitReached);
  return (
    <AddRow
      title={t('categories.new')}
      subtitle={
        isLimitReached
          ? t('categories.limitReached', { count: MAX_CUSTOM_CATEGORY_COUNT })
          : subtitle
      }
      disabled={isLimitReached}
      {...props}
    />
  );
};

export default NewCategoryRow;
