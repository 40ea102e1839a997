import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Unsubscribe } from "../src/types/adapters";
import type {
  NotificationListener,
  Push,
  PushPermission,
  PushToken,
} from "../src/types/push";
import { EventChannel } from "../src/utils/EventChannel";
import { listSentNotifications } from "./push/listSentNotifications";
import type { PushOverlayEvents } from "./push/PushOverlayEvents";
import { getTestOverrides } from "./testOverrides";

const PERMISSION_KEY = "dev/push/permission";
const TOKEN_KEY = "dev/push/token";
const DELIVERED_ID_KEY = "dev/push/deliveredId";
const POLL_INTERVAL_MS = 1000;

/** Polls the dev server for this device's notifications, and fires them as local events. */
export class FakePush implements Push {
  private readonly arrivals = new EventChannel<unknown>();
  private launchNotification = getTestOverrides().launchNotification;
  private pollInterval: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly apiBaseUrl: string,
    private readonly overlay: PushOverlayEvents,
  ) {}

  readonly onReceive = this.arrivals.addListener;

  onOpen(listener: NotificationListener): Unsubscribe {
    if (this.launchNotification) listener(this.launchNotification.data);
    this.launchNotification = undefined;
    return this.overlay.taps.addListener(({ data }) => listener(data));
  }

  async getPermission(): Promise<PushPermission> {
    const answer = await AsyncStorage.getItem(PERMISSION_KEY);
    if (answer === "granted" || answer === "denied") return answer;
    return getTestOverrides().pushPermission ?? "undetermined";
  }

  async requestPermission(): Promise<void> {
    const answer = await new Promise<PushPermission | null>((submitAnswer) =>
      this.overlay.permissionRequests.emitEvent({ submitAnswer }),
    );
    if (answer) await AsyncStorage.setItem(PERMISSION_KEY, answer);
  }

  openSystemSettings(): Promise<void> {
    return this.requestPermission();
  }

  async register(): Promise<PushToken> {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    clearInterval(this.pollInterval);
    this.pollInterval = setInterval(
      () => void this.deliverLatestNotification(token),
      POLL_INTERVAL_MS,
    );
    return { platform: "ios", token };
  }

  async unregister(): Promise<void> {
    clearInterval(this.pollInterval);
    this.overlay.banners.emitEvent(null);
    await AsyncStorage.removeItem(TOKEN_KEY);
  }

  private async deliverLatestNotification(token: string): Promise<void> {
    // A failed request is repeated by the next poll.
    const notifications = await listSentNotifications(
      this.apiBaseUrl,
      token,
    ).catch(() => []);
    const notification = notifications.at(-1);
    const deliveredIds = [
      await AsyncStorage.getItem(DELIVERED_ID_KEY),
      getTestOverrides().launchNotification?.id,
    ];
    if (!notification || deliveredIds.includes(notification.id)) return;
    await AsyncStorage.setItem(DELIVERED_ID_KEY, notification.id);
    if ((await this.getPermission()) !== "granted") return;
    this.arrivals.emitEvent(notification.data);
    this.overlay.banners.emitEvent(notification);
  }
}
