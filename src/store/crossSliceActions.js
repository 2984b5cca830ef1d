/** Actions that several slices handle. */
import { createAction } from '@reduxjs/toolkit';

export const allDataDeleted = createAction('allDataDeleted');

/** The payload holds the new value of each collection that a sync changed. */
export const collectionsSynced = createAction('sync/collectionsSynced');

/** Adds to `builder` the cases that every synced collection has. */
export const addCollectionCases = (builder, collectionName) =>
  builder
    .addCase(allDataDeleted, () => [])
    .addCase(
      collectionsSynced,
      (state, { payload }) => payload[collectionName] ?? state,
    );
