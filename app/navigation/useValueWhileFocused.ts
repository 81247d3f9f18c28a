import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';

import type { ReadonlyObservableValue } from '@/state/observableValue';

/** Like `useValue`, but a screen that is covered by another does not re-render on changes. */
export function useValueWhileFocused<T>(source$: ReadonlyObservableValue<T>): T {
  return useValue(useIsFocused() ? source$.get : source$.peek);
}
