import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import AppTextInput from '../../../components/AppTextInput';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import { MAX_CATEGORY_NAME_LENGTH } from '../../../constants/limits';

const NameField = () => {
  const { t } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const errorKey = submitCount > 0 && errors.name;
  return (
    <>
      <Card className="min-h-[56px] flex-row items-center gap-3 px-4">
        <AppTextInput
          label={t('categories.name')}
          placeholder={t('categories.name')}
          aria-invalid={Boolean(errorKey)}
          autoCapitalize="words"
          maxLength={MAX_CATEGORY_NAME_LENGTH}
          className="flex-1 font-medium"
          value={values.name}
          onChangeText={text => setFieldValue('name', text)}
        />
        <AppText aria-hidden size={14} tone="muted">
          {`${values.name.length}/${MAX_CATEGORY_NAME_LENGTH}`}
        </AppText>
      </Card>
      {errorKey && (
        <View className="px-1 pt-2">
          <FieldError message={t(errorKey)} />
        </View>
      )}
    </>
  );
};

export default NameField;
