import { View } from 'react-native';
import { AlarmScheduler } from './AlarmScheduler';
import { AppLifecycle } from './AppLifecycle';
import { Clock } from './Clock';
import { DeviceSettings } from './DeviceSettings';
import { Haptics } from './Haptics';
import { Links } from './Links';
import { SoundImporter } from './SoundImporter';
import { SoundPlayer } from './SoundPlayer';
import { Storage, toStoredValues } from './Storage';
import WheelPicker from './WheelPicker';

/** A phone. `collections` are stored already; `device` sets DeviceSettings. */
export const createFakeServices = ({
  now = '2024-05-13T10:00:00+02:00',
  timeZoneId = 'Europe/Berlin',
  permission = 'granted',
  device = {},
  ...collections
} = {}) => {
  const clock = new Clock(Date.parse(now), timeZoneId);
  return {
    alarmScheduler: new AlarmScheduler(clock, { permission }),
    appLifecycle: new AppLifecycle(),
    clock,
    deviceSettings: new DeviceSettings(device),
    haptics: new Haptics(),
    links: new Links(),
    soundImporter: new SoundImporter(),
    soundPlayer: new SoundPlayer(),
    storage: new Storage(toStoredValues(collections)),
    GlassView: View,
    WheelPicker,
  };
};
