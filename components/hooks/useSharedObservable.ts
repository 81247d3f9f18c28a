import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ReadonlyObservableValue } from '@/state/observableValue';

/** Mirrors `source$` in a shared value, so that it can move views without rendering. */
export function useSharedObservable(source$: ReadonlyObservableValue<number>): SharedValue<number> {
  const sharedValue = useSharedValue(source$.peek());
  useEffect(() => source$.onChange((value) => sharedValue.set(value)), [sharedValue, source$]);
  return sharedValue;
}
