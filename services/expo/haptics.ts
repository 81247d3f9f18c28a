import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/services/services';

/** On Android, only view feedback works without the VIBRATE permission. */
function playFeedback(androidType: AndroidHaptics, iosStyle: ImpactFeedbackStyle): void {
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : impactAsync(iosStyle);
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  playTick: () => playFeedback(AndroidHaptics.Context_Click, ImpactFeedbackStyle.Light),
  playLongPress: () => playFeedback(AndroidHaptics.Long_Press, ImpactFeedbackStyle.Medium),
};
