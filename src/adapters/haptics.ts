import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "../types/adapters";

const EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // The call rejects on a device that has no haptic hardware.
    EFFECTS[kind]().catch(() => undefined);
  },
};
