import { Platform } from "react-native";

import { createDeviceAdapters } from "../src/adapters/createDeviceAdapters";
import type { Adapters } from "../src/types/adapters";
import type { LegalUrls } from "../src/types/billing";
import { createBrowserAdapters } from "./browser/createBrowserAdapters";
import { DevApiClient, type TestLogin } from "./DevApiClient";
import { FakeBilling } from "./FakeBilling";
import { FakePush } from "./FakePush";
import type { PromptController } from "./PromptController";
import type { PushOverlayEvents } from "./push/PushOverlayEvents";
import { FakeAppleSignIn } from "./signIn/FakeAppleSignIn";
import { getTestOverrides } from "./testOverrides";

const LEGAL_URLS: LegalUrls = {
  termsUrl: "https://hoistbook.example/terms",
  privacyUrl: "https://hoistbook.example/privacy",
};

/** Returns the real device adapters, with stand-ins for those that cannot run in development. */
export function createDevAdapters(
  loginPromptController: PromptController<TestLogin>,
  storePromptController: PromptController<string>,
  pushOverlayEvents: PushOverlayEvents,
): Adapters {
  const {
    apiBaseUrl = process.env.EXPO_PUBLIC_DEV_API_URL,
    isPeriodicPullEnabled = true,
  } = getTestOverrides();
  if (!apiBaseUrl) {
    throw new Error("EXPO_PUBLIC_DEV_API_URL is not set. Run `npm run dev`.");
  }

  const devApi = new DevApiClient(apiBaseUrl);
  const deviceAdapters = createDeviceAdapters(apiBaseUrl, LEGAL_URLS);
  const { api } = deviceAdapters;
  const adapters: Adapters = {
    ...deviceAdapters,
    api: isPeriodicPullEnabled ? api : { ...api, pullIntervalMs: null },
    appleSignIn: new FakeAppleSignIn(devApi, loginPromptController),
    billing: new FakeBilling(devApi, storePromptController),
    push: new FakePush(apiBaseUrl, pushOverlayEvents),
  };
  return Platform.OS === "web" ? createBrowserAdapters(adapters) : adapters;
}
