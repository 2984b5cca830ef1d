import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../../components/SegmentedControl';

/** The form field `name` as a segmented control; each choice reads `labelKey.choice`. */
const ChoiceField = ({ name, choices, labelKey, ...props }) => {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField(name);
  return (
    <SegmentedControl
      options={choices.map(choice => ({
        value: choice,
        label: t(`${labelKey}.${choice}`),
      }))}
      value={value}
      onChange={setValue}
      {...props}
    />
  );
};

export default ChoiceField;
