import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { CATEGORY_COLORS } from '../../../constants/categories';
import { useCategoryColor } from '../../../hooks/useTheme';
import ChoiceGrid from './ChoiceGrid';

const Swatch = ({ colorHex, isSelected }) => {
  const color = useCategoryColor(colorHex);
  return (
    <View className="h-[46px] w-[46px] items-center justify-center">
      {isSelected && (
        <View
          className="absolute inset-0 rounded-full border-2"
          style={{ borderColor: color }}
        />
      )}
      <View
        className="h-[38px] w-[38px] items-center justify-center rounded-full"
        style={{ backgroundColor: color }}
      >
        {isSelected && <Icon icon={faCheck} size={14} tone="on-primary" />}
      </View>
    </View>
  );
};

const renderSwatch = (colorHex, isSelected) => (
  <Swatch colorHex={colorHex} isSelected={isSelected} />
);

const ColorField = () => {
  const { t } = useTranslation();
  return (
    <ChoiceGrid
      name="colorHex"
      title={t('categories.color')}
      options={CATEGORY_COLORS.map(({ name, light }) => ({
        value: light,
        label: t(`categories.colors.${name}`),
      }))}
      renderOption={renderSwatch}
    />
  );
};

export default ColorField;
