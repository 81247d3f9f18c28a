import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ReadonlyObservableValue } from '@/state/observableValue';

/**
 * Mirrors `source$` in a shared value, so that it can move views without rendering. Changes smaller
 * than `minChange` accumulate until they reach it.
 */
export function useSharedObservable(
  source$: ReadonlyObservableValue<number>,
  minChange = 0,
): SharedValue<number> {
  const sharedValue = useSharedValue(source$.peek());
  useEffect(() => {
    let mirroredValue = source$.peek();
    sharedValue.set(mirroredValue);
    return source$.onChange((value) => {
      if (Math.abs(value - mirroredValue) < minChange) return;
      mirroredValue = value;
      sharedValue.set(value);
    });
  }, [minChange, sharedValue, source$]);
  return sharedValue;
}
