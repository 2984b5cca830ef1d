import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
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
export const useIncomingLinks = (navigation, isReady) => {
  const { links } = useServices();
  const store = useStore();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const handleUrl = url => url && openLink(url, navigation, store);
    links.getInitialUrl().then(handleUrl);
    return links.addListener(handleUrl);
  }, [isReady, links, navigation, store]);
};
