import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/services';

export function createScreenReader(): ScreenReader {
  let isEnabled = false;
  function setIsEnabled(value: boolean): void {
    isEnabled = value;
  }
  void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);

  return {
    isEnabled: () => isEnabled,
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
