import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Push } from "../types/push";

// Must equal ANDROID_CHANNEL_ID in server/hoistbook/adapters/gorush.py.
const ANDROID_CHANNEL_ID = "shop-updates";

/** Android needs a channel before it prompts for permission or shows a notification. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Jobs and texts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const push: Push = {
  async getPermission() {
    // Android reports status "denied" before its first prompt, so `status` is not used.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: openSettings,

  async register() {
    await createAndroidChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type === "ios" ? "ios" : "android", token: data };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onReceive(listener) {
    // Without a handler, the system shows nothing while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request }) => listener(request.content.data),
    );
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  onOpen(listener) {
    function handleResponse({
      notification,
    }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
