import {
  LiquidGlassView,
  isLiquidGlassSupported,
} from '@callstack/liquid-glass';
import WheelPicker from '@quidone/react-native-wheel-picker';
import { createMMKV } from 'react-native-mmkv';
import { alarmScheduler } from './alarmScheduler';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { deviceSettings } from './deviceSettings';
import { haptics } from './haptics';
import { links } from './links';
import { soundImporter } from './soundImporter';
import { soundPlayer } from './soundPlayer';

export const createDeviceServices = () => ({
  alarmScheduler,
  appLifecycle,
  clock,
  deviceSettings,
  haptics,
  links,
  soundImporter,
  soundPlayer,
  storage: createMMKV(),
  // Null where the system has no glass material; surfaces are then solid.
  GlassView: isLiquidGlassSupported ? LiquidGlassView : null,
  WheelPicker,
});
