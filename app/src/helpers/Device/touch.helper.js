import * as Haptics from 'expo-haptics';

// A phone with no motor rejects, which is no reason to interrupt the golfer.
const quietly = (feedback) => void feedback.catch(() => {});

export const haptics = {
  choose: () => quietly(Haptics.selectionAsync()),
  save: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  succeed: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refuse: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
