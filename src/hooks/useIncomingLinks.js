import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useDismissOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { parseLink } from '../domain/parseLink';
import { selectAlarm } from '../store/selectors';
import { syncAlarms } from '../store/syncAlarms';

const openLink = async (url, navigation, store) => {
  const { type, alarmId, uri } = parseLink(url);
  const isAlarmKnown = () => Boolean(selectAlarm(store.getState(), alarmId));
  if (type === 'alarm' && !isAlarmKnown()) {
    // An alarm created by voice reaches the store only through a sync.
    await store.dispatch(syncAlarms());
  }
  if (type === 'soundFile') {
    navigation.navigate(
      'SoundPicker',
      { openedFile: { uri } },
      { merge: true },
    );
  } else if (type === 'newAlarm' || isAlarmKnown()) {
    // If that editor is open already, close the screens above it.
    navigation.navigate('AlarmEditor', { alarmId }, { pop: true });
  } else {
    navigation.dispatch(StackActions.popTo('AlarmList'));
  }
};

/** Opens widget taps, voice actions and audio files once `isReady`. */
export const useIncomingLinks = (navigation, { isReady, skipsInitialUrl }) => {
  const { links } = useServices();
  const store = useStore();
  const dismissOverlays = useDismissOverlays();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const handleUrl = url => {
      // A sheet or dialog belongs to the screen that the link replaces.
      dismissOverlays();
      openLink(url, navigation, store);
    };
    if (!skipsInitialUrl) {
      links.getInitialUrl().then(url => url && handleUrl(url));
    }
    return links.addListener(handleUrl);
  }, [dismissOverlays, isReady, links, navigation, skipsInitialUrl, store]);
};
