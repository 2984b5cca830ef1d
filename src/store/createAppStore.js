import { configureStore } from '@reduxjs/toolkit';
import { createSerialRunner } from '../utils/createSerialRunner';
import { openPersistence } from './persistence';
import alarms from './slices/alarms';
import appliedEventIds from './slices/appliedEventIds';
import categories from './slices/categories';
import missedRings from './slices/missedRings';
import ringEvents from './slices/ringEvents';
import settings from './slices/settings';
import sounds from './slices/sounds';
import status, { INITIAL_STATUS, statusChanged } from './slices/status';
import { readCalendarStatus, syncAlarms } from './syncAlarms';

const SCHEDULED_COLLECTIONS = [
  'alarms',
  'categories',
  'sounds',
  'settings',
  'ringEvents',
];

/** Writes before `dispatch` returns. A failed write is retried by every action. */
const createPersistMiddleware = writeChanges => store => next => action => {
  const result = next(action);
  let hasStorageError = false;
  try {
    writeChanges(store.getState());
  } catch {
    hasStorageError = true;
  }
  if (hasStorageError !== store.getState().status.hasStorageError) {
    next(statusChanged({ hasStorageError }));
  }
  return result;
};

/** Starts a sync after any change that the sync did not make itself. */
const syncMiddleware = store => next => action => {
  const previousState = store.getState();
  const result = next(action);
  const isChanged = SCHEDULED_COLLECTIONS.some(
    name => store.getState()[name] !== previousState[name],
  );
  if (isChanged && !action.type.startsWith('sync/')) {
    store.dispatch(syncAlarms());
  }
  return result;
};

export const createAppStore = services => {
  const { storage, clock, deviceSettings } = services;
  const { collections, hasDamagedData, writeChanges } = openPersistence(
    storage,
    clock.getNow(),
  );
  const runSyncSerially = createSerialRunner();
  return configureStore({
    reducer: {
      alarms,
      appliedEventIds,
      categories,
      missedRings,
      ringEvents,
      settings,
      sounds,
      status,
    },
    preloadedState: {
      ...collections,
      status: {
        ...INITIAL_STATUS,
        ...deviceSettings.getDisplaySettings(),
        ...readCalendarStatus(clock),
        hasDamagedData,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, runSyncSerially } },
        // Immer freezes the state, and both checks walk all of it per action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(syncMiddleware, createPersistMiddleware(writeChanges)),
  });
};
