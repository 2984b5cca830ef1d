import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import CategoryTile from '../../../components/CategoryTile';
import Icon from '../../../components/Icon';
import { CATEGORY_ICONS } from '../../../constants/categoryIcons';
import ChoiceGrid from './ChoiceGrid';

const IconField = () => {
  const { t } = useTranslation();
  const [{ value: colorHex }] = useField('colorHex');

  const renderIcon = (icon, isSelected) =>
    isSelected ? (
      <CategoryTile category={{ icon, colorHex }} size={44} />
    ) : (
      <Icon icon={CATEGORY_ICONS[icon]} size={20} tone="muted" />
    );

  return (
    <ChoiceGrid
      name="icon"
      title={t('categories.icon')}
      options={Object.keys(CATEGORY_ICONS).map(icon => ({
        value: icon,
        label: t(`categories.icons.${icon}`),
      }))}
      renderOption={renderIcon}
    />
  );
};

export default IconField;
