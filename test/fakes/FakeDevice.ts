import { randomUUID } from "node:crypto";

import type { Device } from "../../src/types/adapters";
import { EventChannel } from "../../src/utils/EventChannel";

export class FakeDevice implements Device {
  locale = "en-AU";
  regionCode: string | null = "AU";
  timeZone = "Australia/Perth";
  firstWeekday = 1;
  /** Device time minus server time. */
  clockSkewMs = 0;
  readonly foregroundEvents = new EventChannel();

  readonly getTimeMs = (): number => Date.now() + this.clockSkewMs;
  readonly generateUuid = (): string => randomUUID();
  readonly onForeground = this.foregroundEvents.addListener;
  readonly openUrl = jest.fn(async (_url: string) => {});
  readonly copyText = jest.fn(async (_text: string) => {});
}
