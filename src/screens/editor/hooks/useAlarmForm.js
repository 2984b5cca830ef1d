import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../../context/ServicesContext';
import {
  createNewFormValues,
  toAlarmFields,
  toFormValues,
  validateFormValues,
} from '../../../domain/alarmForm';
import { useAlarmFeedback } from '../../../hooks/useAlarmFeedback';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useHaptics } from '../../../hooks/useHaptics';
import { readTime } from '../../../store/readTime';
import { selectSettings } from '../../../store/selectors';
import { saveAlarm } from '../../../store/thunks/alarms';

/** The form for `alarm`, or for a new alarm with `newAlarmValues` preset. */
export const useAlarmForm = (alarm, newAlarmValues) => {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const playHaptic = useHaptics();
  const { announceNextRing, announceAlarmLimit } = useAlarmFeedback();
  // One id for the life of the form, so a double tap on Save makes one alarm.
  const [alarmId] = useState(() => alarm?.id ?? createUuid());
  const [initialValues] = useState(() =>
    alarm
      ? toFormValues(alarm, readTime(clock))
      : {
          ...createNewFormValues(settings, readTime(clock)),
          ...newAlarmValues,
        },
  );

  const form = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => validateFormValues(values, readTime(clock)),
    onSubmit: async values => {
      const fields = toAlarmFields(values, readTime(clock));
      const savedAlarm = dispatch(saveAlarm(alarmId, fields));
      if (savedAlarm) {
        closeEditor();
        announceNextRing(savedAlarm);
      } else {
        announceAlarmLimit();
      }
    },
  });
  const closeEditor = useDiscardGuard(form.dirty);

  /** Resolves with the errors that blocked the save, if any. */
  const save = async () => {
    const errors = await form.validateForm();
    if (Object.keys(errors).length > 0) {
      playHaptic('error');
    }
    await form.submitForm();
    return errors;
  };

  return { form, save, closeEditor };
};
