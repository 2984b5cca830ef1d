import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import DeleteRow from '../../components/DeleteRow';
import ScrollScreen from '../../components/ScrollScreen';
import { canExclude } from '../../domain/exclusions';
import { useAlarmFeedback } from '../../hooks/useAlarmFeedback';
import { useLargeText } from '../../hooks/useStatus';
import { selectAlarm } from '../../store/selectors';
import AlarmOptions from './components/AlarmOptions';
import ExclusionOptions from './components/ExclusionOptions';
import NextRingLine from './components/NextRingLine';
import RuleCard from './components/RuleCard';
import TimePicker from './components/TimePicker';
import { useAlarmForm } from './hooks/useAlarmForm';
import { useRingPreview } from './hooks/useRingPreview';

/** Route params: `alarmId` to edit, or `initialValues` for a new alarm. */
const AlarmEditor = ({ route }) => {
  const { alarmId, initialValues } = route.params ?? {};
  const { t } = useTranslation();
  const { deleteAfterConfirmation } = useAlarmFeedback();
  const isTextLarge = useLargeText();
  const scrollRef = useRef(null);
  const ruleCardTopRef = useRef(0);
  const alarm = useSelector(state => selectAlarm(state, alarmId));
  const { form, save, closeEditor } = useAlarmForm(alarm, initialValues);
  const preview = useRingPreview(form.values, alarm);

  const handleSave = async () => {
    const errors = await save();
    if (errors.date || errors.weekdays || errors.every) {
      // At large text sizes the wheels and the error do not fit on one screen.
      scrollRef.current.scrollTo({
        y: isTextLarge ? ruleCardTopRef.current : 0,
      });
    }
  };

  const handleDelete = async () => {
    if (await deleteAfterConfirmation(alarm)) {
      closeEditor();
    }
  };

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        title={t(alarmId ? 'editor.editTitle' : 'editor.newTitle')}
        onSave={handleSave}
      >
        <TimePicker />
        <NextRingLine preview={preview} />
        <View
          className="gap-3"
          onLayout={event => {
            ruleCardTopRef.current = event.nativeEvent.layout.y;
          }}
        >
          <RuleCard preview={preview} />
          <AlarmOptions />
          {alarm && canExclude(alarm) && form.values.mode !== 'once' && (
            <ExclusionOptions alarm={alarm} canSkip={!preview.isRescheduled} />
          )}
          {alarm && (
            <DeleteRow title={t('editor.delete')} onPress={handleDelete} />
          )}
        </View>
      </ScrollScreen>
    </FormikProvider>
  );
};

export default AlarmEditor;
