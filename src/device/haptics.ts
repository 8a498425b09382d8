import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services/feedback';

export const deviceHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => void selectionAsync(),
};
