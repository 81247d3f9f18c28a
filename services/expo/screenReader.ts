import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/services';

export const screenReader: ScreenReader = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
