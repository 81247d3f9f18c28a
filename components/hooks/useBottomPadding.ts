import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/tokens';

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
