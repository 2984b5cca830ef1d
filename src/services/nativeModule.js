import { NativeEventEmitter, NativeModules } from 'react-native';

/** Our Swift and Kotlin module; docs/native-interface.md is its contract. */
export const nativeModule = NativeModules.AlarmScheduler;

const emitter = new NativeEventEmitter(nativeModule);

/** Returns a function that removes `listener`. */
export const addNativeListener = (eventName, listener) => {
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
};
