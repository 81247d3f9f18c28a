import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/themeContext';
import { useStores } from '@/state/contexts';

import { DiagnosticsScreen } from './diagnostics/DiagnosticsScreen';
import { ExportScreen } from './export/ExportScreen';
import type { RouteParams } from './navigation/routes';
import { PlayheadScreen } from './playhead/PlayheadScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { RestoreScreen } from './restore/RestoreScreen';
import { ScenesScreen } from './scenes/ScenesScreen';
import { LicencesScreen } from './settings/LicencesScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SheetScreen } from './sheet/SheetScreen';

const Stack = createStackNavigator<RouteParams>();

/** For screens with sideways drags of their own, which iOS's swipe-back would compete with. */
const WITHOUT_SWIPE_BACK: StackNavigationOptions = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { colours, isDark } = useTheme();
  const { toastStore } = useStores();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : undefined,
  };
  return (
    <NavigationContainer
      onStateChange={toastStore.dismissUndoToast}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colours.screen },
      }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Scenes" component={ScenesScreen} />
        <Stack.Screen name="Sheet" component={SheetScreen} options={WITHOUT_SWIPE_BACK} />
        <Stack.Screen name="Playhead" component={PlayheadScreen} options={WITHOUT_SWIPE_BACK} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
