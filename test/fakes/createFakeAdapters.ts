import { createElement } from "react";

import type { Adapters, DateTimePickerProps } from "../../src/types/adapters";
import type { FakeServer } from "../server/FakeServer";
import { createFakeBilling } from "./createFakeBilling";
import { FakeAppleSignIn } from "./FakeAppleSignIn";
import { FakeCamera } from "./FakeCamera";
import { FakeDevice } from "./FakeDevice";
import { FakeFileStore } from "./FakeFileStore";
import { FakeImages } from "./FakeImages";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeLiveUpdates } from "./FakeLiveUpdates";
import type { FakeNetwork } from "./FakeNetwork";
import { FakePdf } from "./FakePdf";
import { FakePush } from "./FakePush";
import { FakeSqlite } from "./FakeSqlite";

export const PULL_INTERVAL_MS = 30_000;

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;

export async function createFakeAdapters(
  server: FakeServer,
  network: FakeNetwork,
) {
  const fileStore = new FakeFileStore();
  return {
    api: {
      baseUrl: "",
      transport: network.transport,
      pullIntervalMs: PULL_INTERVAL_MS,
    },
    appleSignIn: new FakeAppleSignIn(),
    billing: createFakeBilling(),
    camera: new FakeCamera(),
    // Set its value with fireEvent(screen.getByLabelText(label), "change", date).
    DateTimePicker: (props: DateTimePickerProps) =>
      createElement("DateTimePicker", props),
    device: new FakeDevice(),
    fileStore,
    haptics: { playFeedback: jest.fn() },
    images: new FakeImages(fileStore),
    keyValueStore: new FakeKeyValueStore(),
    legalUrls: {
      termsUrl: "https://hoistbook.invalid/terms",
      privacyUrl: "https://hoistbook.invalid/privacy",
    },
    liveUpdates: new FakeLiveUpdates(server, network),
    pdf: new FakePdf(fileStore),
    push: new FakePush(),
    secureStore: new FakeKeyValueStore(),
    sqlite: await FakeSqlite.create(),
  } satisfies Adapters;
}
