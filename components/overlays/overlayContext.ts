import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from '@/state/requiredContext';

interface CurrentOverlay {
  /** Animates from 0 to 1 on opening, and back on closing. */
  visibility: SharedValue<number>;
  isClosing: boolean;
  closeOverlay: () => void;
}

export const [OverlayContext, useCurrentOverlay] =
  createRequiredContext<CurrentOverlay>('OverlayContext');

/** True for the screens while any overlay is open. */
export const IsCoveredContext = createContext(false);
