/** Runs the store with no screens, as one process on the fakes. */
import { createAppStore } from '../src/store/createAppStore';
import { watchDevice } from '../src/store/watchDevice';
import { createAlarm } from './createAlarm';
import { createFakeServices } from './fakes/createFakeServices';
import { settlePromises } from './fakes/settlePromises';

/** After `isAlive()` turns false, calls to `service` do nothing and never settle. */
const bindToProcess = (service, isAlive) =>
  new Proxy(service, {
    get:
      (target, methodName) =>
      (...args) =>
        isAlive() ? target[methodName](...args) : new Promise(() => {}),
  });

/** Resolves with `{ store, run, kill }` once the launch has settled. */
export const launchStore = async services => {
  let isAlive = true;
  const processServices = {
    ...services,
    alarmScheduler: bindToProcess(services.alarmScheduler, () => isAlive),
    storage: bindToProcess(services.storage, () => isAlive),
  };
  const store = createAppStore(processServices);
  const stopWatching = watchDevice(store, processServices);
  await settlePromises();
  return {
    store,
    /** Dispatches `action`, and lets the sync that it starts run. */
    run: async action => {
      const result = store.dispatch(action);
      await settlePromises();
      return result;
    },
    kill: () => {
      isAlive = false;
      stopWatching();
    },
  };
};

/** The fakes and a launched store; `options` are those of createFakeServices. */
export const createPhone = async options => {
  const services = createFakeServices(options);
  const phone = {
    ...services,
    ...(await launchStore(services)),
    getState: () => phone.store.getState(),
    restart: async () => {
      phone.kill();
      Object.assign(phone, await launchStore(services));
    },
    advanceTo: isoInstant =>
      services.clock.advanceBy(
        Date.parse(isoInstant) - services.clock.getNow(),
      ),
  };
  return phone;
};

/** What the editor saves: daily at 07:00 unless `overrides` says otherwise. */
export const createFields = overrides => {
  const alarm = createAlarm(overrides);
  return {
    hour: alarm.hour,
    minute: alarm.minute,
    label: alarm.label,
    categoryId: alarm.categoryId,
    soundId: alarm.soundId,
    snoozeEnabled: alarm.snoozeEnabled,
    snoozeMinutes: alarm.snoozeMinutes,
    pinned: alarm.pinned,
    rule: alarm.rule,
  };
};
