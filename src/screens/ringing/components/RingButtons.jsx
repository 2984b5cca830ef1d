import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import PressableScale from '../../../components/PressableScale';
import { DOUBLE_TAP_MS } from '../../../constants/theme';
import { useToast } from '../../../context/ToastContext';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { snoozeRing, stopRing } from '../../../store/thunks/rings';

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });

/** Stop comes first in focus order, and last on screen, under the thumb. */
const RingButtons = ({ alarm }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const stopRef = useAccessibilityFocus();
  const [hasSnoozeFailed, setHasSnoozeFailed] = useState(false);
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  const count = alarm.snoozeMinutes;

  // A tap meant for the previous ring or screen must not end a ring that just appeared.
  useEffect(() => {
    const timerId = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timerId);
  }, []);

  const snooze = async () => {
    if (await dispatch(snoozeRing(alarm.id))) {
      showToast({ message: t('ringing.snoozedFor', { count }) });
    } else {
      setHasSnoozeFailed(true);
    }
  };

  return (
    <View
      // Flattening it would move Stop to a new parent and drop its screen-reader focus.
      collapsable={false}
      className="flex-col-reverse gap-3.5"
      style={!acceptsTouches && styles.inactive}
    >
      <PressableScale
        ref={stopRef}
        aria-label={t('ringing.stop')}
        pressedScale={0.97}
        className="min-h-20 items-center justify-center rounded-full bg-on-sky"
        onPress={() => dispatch(stopRing(alarm.id))}
      >
        <AppText size="heading" weight="semibold" tone="on-sky-inverse">
          {t('ringing.stop')}
        </AppText>
      </PressableScale>
      {alarm.snoozeEnabled && (
        <PressableScale
          pressedScale={0.97}
          className="min-h-16 items-center justify-center rounded-full border border-sky-border bg-sky-shade px-4 py-2"
          onPress={snooze}
        >
          <AppText
            size="headline"
            weight="semibold"
            tone="on-sky"
            className="text-center"
          >
            {hasSnoozeFailed
              ? t('ringing.snoozeFailed')
              : t('ringing.snooze', { count })}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
};

export default RingButtons;
