import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters";

// app.config.js validates these URLs at build time.
const { apiBaseUrl, privacyUrl, termsUrl } = Constants.expoConfig?.extra ?? {};
const adapters = createDeviceAdapters(apiBaseUrl, { privacyUrl, termsUrl });

registerRootComponent(() => createElement(App, { adapters }));
