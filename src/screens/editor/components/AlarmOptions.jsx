import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppTextInput from '../../../components/AppTextInput';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SnoozeLengthRow from '../../../components/SnoozeLengthRow';
import ToggleRow from '../../../components/ToggleRow';
import { MAX_LABEL_LENGTH } from '../../../constants/limits';
import { useLargeText } from '../../../hooks/useStatus';
import CategoryField from './CategoryField';
import SoundField from './SoundField';

const AlarmOptions = () => {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const isTextLarge = useLargeText();
  return (
    <RowGroup>
      <ListRow
        icon={faPen}
        title={t('editor.label')}
        control={
          <AppTextInput
            label={t('editor.label')}
            placeholder={t('common.alarm')}
            maxLength={MAX_LABEL_LENGTH}
            className={`font-regular ${isTextLarge ? '' : 'w-3/4 text-right'}`}
            value={values.label}
            onChangeText={text => setFieldValue('label', text)}
          />
        }
      />
      <CategoryField />
      <SoundField />
      <ToggleRow
        icon={faClockRotateLeft}
        title={t('editor.snooze')}
        isOn={values.snoozeEnabled}
        onChange={isOn => setFieldValue('snoozeEnabled', isOn)}
      />
      {values.snoozeEnabled && (
        <SnoozeLengthRow
          title={t('editor.snoozeLength')}
          minutes={values.snoozeMinutes}
          onChange={minutes => setFieldValue('snoozeMinutes', minutes)}
        />
      )}
      <ToggleRow
        icon={faThumbtack}
        title={t('editor.pinned')}
        isOn={values.pinned}
        onChange={isOn => setFieldValue('pinned', isOn)}
      />
    </RowGroup>
  );
};

export default AlarmOptions;
