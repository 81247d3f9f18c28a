import { useValue } from '@legendapp/state/react';

import type { Services } from '@/services/services';

import { createRequiredContext } from './requiredContext';
import type { Settings } from './settingsStore';
import type { Stores } from './stores';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settingsStore } = useStores();
  return useValue(() => settingsStore.settings$.get()[name]);
}
