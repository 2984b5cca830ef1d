import { allDataDeleted } from '../crossSliceActions';
import { syncAlarms } from '../syncAlarms';

/** Attempts every step even if one fails, and resolves with whether all succeeded. */
export const deleteAllData =
  () =>
  async (dispatch, getState, { soundImporter, storage }) => {
    // Backup keys belong to no slice, so only `clearAll` removes them.
    const clearStorage = async () => storage.clearAll();
    dispatch(allDataDeleted());
    const results = await Promise.allSettled([
      clearStorage(),
      soundImporter.deleteFilesExcept([]),
      dispatch(syncAlarms()),
    ]);
    return (
      results.every(({ status }) => status === 'fulfilled') &&
      !getState().status.isNativeClearPending
    );
  };
