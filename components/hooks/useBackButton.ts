import { useEffect } from 'react';

import { useServices } from '@/state/contexts';

import { useStableCallback } from './useStableCallback';

/** Calls `onPress` instead of navigating back, for as long as `isEnabled` is true. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { addBackButtonListener } = useServices();
  const handlePress = useStableCallback(onPress);
  useEffect(
    () => (isEnabled ? addBackButtonListener(handlePress) : undefined),
    [addBackButtonListener, handlePress, isEnabled],
  );
}
