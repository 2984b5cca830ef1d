import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { MAX_CUSTOM_CATEGORY_COUNT } from '../../../constants/limits';
import { useToast } from '../../../context/ToastContext';
import {
  createCategoryFormValues,
  validateCategoryFormValues,
} from '../../../domain/categoryForm';
import { useAlarmCount } from '../../../hooks/useAlarmCount';
import { useConfirm } from '../../../hooks/useConfirm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useHaptics } from '../../../hooks/useHaptics';
import { sendRouteResult } from '../../../hooks/useRouteResult';
import { selectCategories } from '../../../store/selectors';
import { categoryDeleted } from '../../../store/slices/categories';
import { saveCategory } from '../../../store/thunks/categories';

/** The form for the category `categoryId`, or for a new category without one. */
export const useCategoryForm = ({ categoryId, resultTarget }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const categories = useSelector(selectCategories);
  const alarmCount = useAlarmCount('categoryId', categoryId);
  // Read once, so that the screen does not change while it closes after a delete.
  const [category] = useState(categories.find(({ id }) => id === categoryId));
  // One id for the life of the form, so a double tap on Save makes one category.
  const [savedId] = useState(() => categoryId ?? createUuid());
  const [initialValues] = useState(() =>
    createCategoryFormValues(category, categories),
  );
  const takenNames = [
    t('common.uncategorised'),
    ...categories.filter(({ id }) => id !== savedId).map(({ name }) => name),
  ];

  const form = useFormik({
    initialValues,
    validate: values => validateCategoryFormValues(values, takenNames),
    onSubmit: async values => {
      if (!dispatch(saveCategory(savedId, values))) {
        const count = MAX_CUSTOM_CATEGORY_COUNT;
        showToast({
          message: t('categories.limitReached', { count }),
          isError: true,
        });
        return false;
      }
      if (resultTarget) {
        sendRouteResult(navigation, resultTarget, savedId);
      }
      closeEditor();
      return true;
    },
  });
  const closeEditor = useDiscardGuard(form.dirty);

  /** Resolves with whether the category was saved. */
  const save = async () => {
    const isSaved = (await form.submitForm()) === true;
    if (!isSaved) {
      playHaptic('error');
    }
    return isSaved;
  };

  const deleteAfterConfirmation = async () => {
    const isConfirmed = await confirm({
      title: t('categories.deleteTitle', { name: category.name }),
      message: t('categories.deleteMessage', { count: alarmCount }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      dispatch(categoryDeleted(categoryId));
      showToast({ message: t('categories.deleted') });
      closeEditor();
    }
  };

  return { category, form, save, deleteAfterConfirmation };
};
