import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldError from '../../../components/FieldError';

const PanelError = ({ messageKey }) => {
  const { t } = useTranslation();
  return messageKey ? (
    <View className="px-2 pb-1.5">
      <FieldError message={t(messageKey)} />
    </View>
  ) : null;
};

export default PanelError;
