import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from '../types/device';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  captureStart: () => impactAsync(ImpactFeedbackStyle.Light),
  captureStop: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createDeviceHaptics(): Haptics {
  return { playFeedback: (event) => FEEDBACK_BY_EVENT[event]() };
}
