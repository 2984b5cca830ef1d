import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CategoryTile from '../../../components/CategoryTile';
import ListRow from '../../../components/ListRow';
import NewCategoryRow from '../../../components/NewCategoryRow';
import OptionRow from '../../../components/OptionRow';
import Sheet from '../../../components/overlay/Sheet';
import RowGroup from '../../../components/RowGroup';
import { useOverlay } from '../../../context/OverlayContext';
import { useRouteResult } from '../../../hooks/useRouteResult';
import { useLargeText } from '../../../hooks/useStatus';
import { selectCategories, selectCategory } from '../../../store/selectors';

/** Closes with the chosen category's id, which is null for "Uncategorised". */
const CategorySheet = ({ categoryId, onCreate, onClose }) => {
  const { t } = useTranslation();
  const categories = useSelector(selectCategories);
  const isTextLarge = useLargeText();
  return (
    <Sheet title={t('editor.category')}>
      <RowGroup role="radiogroup" aria-label={t('editor.category')}>
        {[...categories, undefined].map(category => {
          const id = category?.id ?? null;
          return (
            <OptionRow
              key={String(id)}
              leading={!isTextLarge && <CategoryTile category={category} />}
              title={category?.name ?? t('common.uncategorised')}
              isSelected={id === categoryId}
              onPress={() => onClose(id)}
            />
          );
        })}
      </RowGroup>
      <RowGroup>
        <NewCategoryRow
          onPress={() => {
            onClose();
            onCreate();
          }}
        />
      </RowGroup>
    </Sheet>
  );
};

const CategoryField = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const [{ value: categoryId }, , { setValue }] = useField('categoryId');
  const category = useSelector(state => selectCategory(state, categoryId));
  const resultTarget = useRouteResult('createdCategoryId', setValue);
  // At large text sizes "Uncategorised" needs the tile's width to stay on one line.
  const hasTile = !useLargeText() || Boolean(category);

  const openSheet = async () => {
    const chosenId = await openOverlay(CategorySheet, {
      categoryId,
      onCreate: () => navigation.navigate('CategoryEditor', { resultTarget }),
    });
    if (chosenId !== undefined) {
      setValue(chosenId);
    }
  };

  return (
    <ListRow
      leading={hasTile && <CategoryTile category={category} />}
      title={t('editor.category')}
      value={category?.name ?? t('common.uncategorised')}
      onPress={openSheet}
    />
  );
};

export default CategoryField;
