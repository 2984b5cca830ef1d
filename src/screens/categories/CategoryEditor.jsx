import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CategoryTile from '../../components/CategoryTile';
import Footnote from '../../components/Footnote';
import DeleteRow from '../../components/DeleteRow';
import ScrollScreen from '../../components/ScrollScreen';
import ColorField from './components/ColorField';
import IconField from './components/IconField';
import NameField from './components/NameField';
import { useCategoryForm } from './hooks/useCategoryForm';

/** Route params: `categoryId` to edit, or `resultTarget` to receive the new category's id. */
const CategoryEditor = ({ route }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const { category, form, save, deleteAfterConfirmation } = useCategoryForm(
    route.params ?? {},
  );

  const handleSave = async () => {
    if (!(await save())) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  };

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        title={t(category ? 'categories.edit' : 'categories.new')}
        onSave={handleSave}
      >
        <View className="items-center pb-5 pt-2">
          <CategoryTile category={form.values} size={96} />
        </View>
        <NameField />
        <ColorField />
        <IconField />
        {category?.preset && <Footnote>{t('categories.presetHint')}</Footnote>}
        {category && !category.preset && (
          <View className="pt-4">
            <DeleteRow
              title={t('categories.delete')}
              onPress={deleteAfterConfirmation}
            />
          </View>
        )}
      </ScrollScreen>
    </FormikProvider>
  );
};

export default CategoryEditor;
