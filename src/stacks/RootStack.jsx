import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { THEME_COLORS } from '../constants/theme';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { useReducedMotion } from '../hooks/useStatus';
import { useThemeName } from '../hooks/useTheme';
import AlarmList from '../screens/alarms/AlarmList';
import Categories from '../screens/categories/Categories';
import CategoryEditor from '../screens/categories/CategoryEditor';
import AlarmEditor from '../screens/editor/AlarmEditor';
import PermissionHelp from '../screens/permission/PermissionHelp';
import Licenses from '../screens/settings/Licenses';
import Settings from '../screens/settings/Settings';
import WidgetsInfo from '../screens/settings/WidgetsInfo';
import SoundPicker from '../screens/sounds/SoundPicker';
import Upcoming from '../screens/upcoming/Upcoming';

const Stack = createNativeStackNavigator();

const createNavigationTheme = themeName => {
  const theme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background: THEME_COLORS[themeName].page },
  };
};

// A link to another alarm opens a second editor instead of reusing the first.
const getEditorId = ({ params }) => params?.alarmId ?? 'new';

const RootStack = ({ skipsInitialUrl }) => {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const themeName = useThemeName();
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  const animation = useReducedMotion() ? 'fade' : 'default';
  useIncomingLinks(navigationRef, { isReady, skipsInitialUrl });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="AlarmList" component={AlarmList} />
        <Stack.Screen
          name="AlarmEditor"
          component={AlarmEditor}
          getId={getEditorId}
        />
        <Stack.Screen name="PermissionHelp" component={PermissionHelp} />
        <Stack.Screen name="Upcoming" component={Upcoming} />
        <Stack.Screen name="SoundPicker" component={SoundPicker} />
        <Stack.Screen name="Categories" component={Categories} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditor} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="WidgetsInfo" component={WidgetsInfo} />
        <Stack.Screen name="Licenses" component={Licenses} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootStack);
