import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

export const haptics = {
  select: () => void Haptics.selectionAsync(),
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  /** Strong enough for a coat pocket. */
  buzz: () => Vibration.vibrate([0, 400, 200, 400]),
};
