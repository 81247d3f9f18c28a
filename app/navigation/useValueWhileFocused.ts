import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';

import type { ReadonlySnapshot } from '@/state/snapshot';

/** Like `useValue`, but a screen that is covered by another does not re-render on changes. */
export function useValueWhileFocused<T>(snapshot$: ReadonlySnapshot<T>): T {
  return useValue(useIsFocused() ? snapshot$.get : snapshot$.peek);
}
