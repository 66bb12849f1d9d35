import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // The call rejects on a device without a haptic engine, which must not fail the action.
  EFFECTS[effect]().catch(() => undefined);
}
