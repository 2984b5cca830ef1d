import { Emitter } from './Emitter';

export class DeviceSettings {
  /** The `target` of every openSystemSettings call. */
  openedTargets = [];
  changeEmitter = new Emitter();

  constructor({ platform = 'ios', ...values } = {}) {
    this.platform = platform;
    this.values = {
      is24HourClock: true,
      firstWeekday: 1,
      fontScale: 1,
      isReduceMotionEnabled: false,
      isReduceTransparencyEnabled: false,
      ...values,
    };
  }

  getDisplaySettings() {
    const { is24HourClock, firstWeekday, fontScale } = this.values;
    return { is24HourClock, firstWeekday, fontScale };
  }

  async getAccessibilitySettings() {
    const { isReduceMotionEnabled, isReduceTransparencyEnabled } = this.values;
    return { isReduceMotionEnabled, isReduceTransparencyEnabled };
  }

  addChangeListener(listener) {
    return this.changeEmitter.addListener(listener);
  }

  async openSystemSettings(target) {
    this.openedTargets.push(target);
  }

  /** The user changes system settings. */
  setValues(values) {
    Object.assign(this.values, values);
    this.changeEmitter.emit();
  }
}
