import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';

import { App } from './App';

/** Starts the app on `services`. The splash screen stays until `App` has something to show. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
