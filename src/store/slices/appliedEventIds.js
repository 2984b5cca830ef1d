import { createReducer } from '@reduxjs/toolkit';
import { collectionsSynced } from '../crossSliceActions';

/**
 * The logged events that were applied and may still be unacknowledged. Without
 * it, reading the log again would restore a deleted voice alarm.
 */
export default createReducer([], builder =>
  builder.addCase(
    collectionsSynced,
    (eventIds, { payload }) => payload.appliedEventIds ?? eventIds,
  ),
);
