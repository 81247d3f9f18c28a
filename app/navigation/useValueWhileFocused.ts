import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { ReadonlyObservableValue } from '@/state/observableValue';

/** Like `useValue`, but a screen that is covered by another renders a change only on its return. */
export function useValueWhileFocused<T>(source$: ReadonlyObservableValue<T>): T {
  const navigation = useNavigation();
  const addListeners = useCallback(
    (notifyReact: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notifyReact);
      const removeChangeListener = source$.onChange(() => {
        if (navigation.isFocused()) notifyReact();
      });
      return () => {
        removeFocusListener();
        removeChangeListener();
      };
    },
    [navigation, source$],
  );
  return useSyncExternalStore(addListeners, source$.peek);
}
