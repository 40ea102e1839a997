import type { Unsubscribe } from "../../src/types/adapters";
import type {
  NotificationListener,
  Push,
  PushPermission,
  PushToken,
} from "../../src/types/push";
import { EventChannel } from "../../src/utils/EventChannel";

export class FakePush implements Push {
  /** Denied by default, which keeps the prompt out of other features' tests. */
  permission: PushPermission = "denied";
  /** The permission after the system's prompt closes. */
  promptResult: PushPermission = "granted";
  token = "device-token";
  /** The data of the notification whose tap causes the next launch. */
  launchData: unknown = null;
  readonly arrivals = new EventChannel<unknown>();
  readonly taps = new EventChannel<unknown>();

  readonly getPermission = async (): Promise<PushPermission> => this.permission;
  readonly requestPermission = jest.fn(async () => {
    this.permission = this.promptResult;
  });
  readonly openSystemSettings = jest.fn(async () => {});
  readonly unregister = jest.fn(async () => {});
  readonly onReceive = this.arrivals.addListener;

  async register(): Promise<PushToken> {
    return { platform: "ios", token: this.token };
  }

  onOpen(listener: NotificationListener): Unsubscribe {
    if (this.launchData) listener(this.launchData);
    this.launchData = null;
    return this.taps.addListener(listener);
  }
}
