import { statusChanged } from '../slices/status';
import { syncAlarms } from '../syncAlarms';

/**
 * Shows the system prompt if the user has not answered it. Resolves with the
 * permission, or `null` when the scheduler is unreachable.
 */
export const ensurePermission =
  () =>
  async (dispatch, getState, { alarmScheduler }) => {
    try {
      const knownPermission =
        getState().status.permission ??
        (await alarmScheduler.getPermissionStatus());
      if (knownPermission !== 'undecided') {
        return knownPermission;
      }
      const permission = await alarmScheduler.requestPermission();
      dispatch(statusChanged({ permission }));
      dispatch(syncAlarms());
      return permission;
    } catch {
      return null;
    }
  };
