import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters";
import { loadLegalUrls } from "./src/adapters/legalUrls";

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== "string") {
  throw new Error(
    "extra.apiBaseUrl is missing; build with HOISTBOOK_API_URL set",
  );
}
const adapters = createDeviceAdapters(apiBaseUrl, loadLegalUrls());

registerRootComponent(() => createElement(App, { adapters }));
