import * as Haptics from 'expo-haptics';

// A phone with no haptic engine rejects, and that is of no interest.
const ignore = (): void => {};

export const haptics = {
  tap: (): void =>
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(
      Haptics.NotificationFeedbackType.Success
    ).catch(ignore),
  failure: (): void =>
    void Haptics.notificationAsync(
      Haptics.NotificationFeedbackType.Error
    ).catch(ignore),
};
