import * as Haptics from 'expo-haptics';

export function createHaptics() {
  return {
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    playSelection: () => Haptics.selectionAsync(),
  };
}
