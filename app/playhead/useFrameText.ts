import { useSyncExternalStore } from 'react';

import type { ReadonlyObservableValue } from '@/state/observableValue';

/** Follows the text for the current frame. Unlike `useValue`, it does not resubscribe on each frame. */
export function useFrameText(
  frame$: ReadonlyObservableValue<number>,
  getText: (frame: number) => string,
): string {
  return useSyncExternalStore(frame$.onChange, () => getText(frame$.peek()));
}
