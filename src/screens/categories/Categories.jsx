import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import NewCategoryRow from '../../components/NewCategoryRow';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import { selectCategories } from '../../store/selectors';
import CategoryRow, { CATEGORY_TILE_SIZE } from './components/CategoryRow';

const Categories = ({ navigation }) => {
  const { t } = useTranslation();
  const categories = useSelector(selectCategories);
  const presets = categories.filter(category => category.preset);
  const customCategories = categories.filter(category => !category.preset);

  const renderCategory = category => (
    <CategoryRow
      key={category.id}
      category={category}
      onPress={() =>
        navigation.navigate('CategoryEditor', { categoryId: category.id })
      }
    />
  );

  return (
    <ScrollScreen title={t('categories.title')}>
      <SectionTitle>{t('categories.presets')}</SectionTitle>
      <RowGroup>{presets.map(renderCategory)}</RowGroup>
      <SectionTitle>{t('categories.custom')}</SectionTitle>
      <RowGroup>
        {customCategories.map(renderCategory)}
        <NewCategoryRow
          subtitle={t('categories.newHint')}
          markSize={CATEGORY_TILE_SIZE}
          onPress={() => navigation.navigate('CategoryEditor')}
        />
      </RowGroup>
      <SectionTitle>{t('categories.other')}</SectionTitle>
      <RowGroup>
        <CategoryRow />
      </RowGroup>
    </ScrollScreen>
  );
};

export default Categories;
