import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../platform/system';

/** On Android `impactAsync` drives the vibrator and ignores the user's touch feedback setting. */
function playFeedback(iosStyle: ImpactFeedbackStyle, androidType: AndroidHaptics): void {
  const feedback =
    Platform.OS === 'ios' ? impactAsync(iosStyle) : performAndroidHapticsAsync(androidType);
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  playKeyPress: () => playFeedback(ImpactFeedbackStyle.Light, AndroidHaptics.Virtual_Key),
  playLongPress: () => playFeedback(ImpactFeedbackStyle.Medium, AndroidHaptics.Long_Press),
};
