import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const PLAY_BY_KIND = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof PLAY_BY_KIND): void {
  // A device without a haptic engine rejects; the visual feedback is sufficient there.
  PLAY_BY_KIND[kind]().catch(() => undefined);
}
