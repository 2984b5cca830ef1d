import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DateRow from '../../../components/DateRow';
import { toIsoDate } from '../../../domain/calendar';
import { useStatus } from '../../../hooks/useStatus';
import PanelError from './PanelError';

const OncePanel = ({ preview }) => {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext();
  const today = useStatus('today');
  return (
    <>
      <View className="-mx-2 -my-1">
        <DateRow
          title={t('editor.date')}
          date={preview.rule.date}
          minDate={toIsoDate(today)}
          onChange={date => setFieldValue('date', date)}
        />
      </View>
      <PanelError messageKey={preview.errors.date} />
    </>
  );
};

export default OncePanel;
