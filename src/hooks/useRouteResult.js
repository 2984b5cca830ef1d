/** Returns a value from one screen to the screen that opened it, through route params. */
import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Calls `onResult` with each value sent to this screen under `paramName`.
 * Returns the `resultTarget` route param for the screen that sends it.
 */
export const useRouteResult = (paramName, onResult) => {
  const navigation = useNavigation();
  const route = useRoute();
  const result = route.params?.[paramName];

  useEffect(() => {
    if (result !== undefined) {
      navigation.setParams({ [paramName]: undefined });
      onResult(result);
    }
  }, [navigation, onResult, paramName, result]);

  return { routeKey: route.key, paramName };
};

export const sendRouteResult = (navigation, { routeKey, paramName }, result) =>
  navigation.dispatch({
    ...CommonActions.setParams({ [paramName]: result }),
    source: routeKey,
  });
