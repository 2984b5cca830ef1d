/* global document */
import { AlarmScheduler } from '../test/fakes/AlarmScheduler';
import { AppLifecycle } from '../test/fakes/AppLifecycle';
import { Clock } from '../test/fakes/Clock';
import { DeviceSettings } from '../test/fakes/DeviceSettings';
import { Haptics } from '../test/fakes/Haptics';
import { Links } from '../test/fakes/Links';
import { Storage } from '../test/fakes/Storage';
import BlurView from './BlurView';
import { browserSoundImporter } from './browserSoundImporter';
import { browserSoundPlayer } from './browserSoundPlayer';
import BrowserWheelPicker from './BrowserWheelPicker';
import { loadPhoneState } from './phoneState';
import { playRings } from './playRings';

const TICK_MS = 100;

const followRealTime = clock => {
  let previousRealTime = Date.now();
  setInterval(() => {
    const realTime = Date.now();
    clock.runTimersUntil(clock.getNow() + realTime - previousRealTime);
    previousRealTime = realTime;
  }, TICK_MS);
};

/** The test fakes, with real time, real audio and the state of the last page load. */
export const createPreviewServices = () => {
  const browserFormat = new Intl.DateTimeFormat([], {
    hour: 'numeric',
  }).resolvedOptions();
  const {
    clockOffsetMs = 0,
    timeZoneId = browserFormat.timeZone,
    device = { is24HourClock: !browserFormat.hour12 },
    scheduler = { permission: 'undecided' },
    storedValues,
  } = loadPhoneState();
  const clock = new Clock(Date.now() + clockOffsetMs, timeZoneId);
  const alarmScheduler = new AlarmScheduler(clock, scheduler);
  const deviceSettings = new DeviceSettings(device);
  // Font sizes are in rem, so this stands for the phone's text size setting.
  document.documentElement.style.fontSize = `${deviceSettings.values.fontScale * 100}%`;
  followRealTime(clock);
  playRings(alarmScheduler.system);
  return {
    alarmScheduler,
    appLifecycle: new AppLifecycle(),
    clock,
    deviceSettings,
    haptics: new Haptics(),
    links: new Links(),
    soundImporter: browserSoundImporter,
    soundPlayer: browserSoundPlayer,
    storage: new Storage(storedValues),
    GlassView: BlurView,
    WheelPicker: BrowserWheelPicker,
  };
};
