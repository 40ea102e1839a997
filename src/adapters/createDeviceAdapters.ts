import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "../types/adapters";
import type { LegalUrls } from "../types/billing";
import { appleSignIn } from "./appleSignIn";
import { billing } from "./billing";
import { camera } from "./camera";
import { DateTimePicker } from "./DateTimePicker";
import { createDevice } from "./device";
import { fileStore } from "./fileStore";
import { haptics } from "./haptics";
import { images } from "./images";
import { mqttLiveUpdates } from "./mqttLiveUpdates";
import { pdf } from "./pdf";
import { push } from "./push";
import { scopeToInstallation } from "./scopeToInstallation";
import { secureStore } from "./secureStore";
import { sqlite } from "./sqlite";

const PULL_INTERVAL_MS = 30_000;

export function createDeviceAdapters(
  apiBaseUrl: string,
  legalUrls: LegalUrls,
): Adapters {
  return {
    api: { baseUrl: apiBaseUrl, pullIntervalMs: PULL_INTERVAL_MS },
    appleSignIn,
    billing,
    camera,
    DateTimePicker,
    device: createDevice(),
    fileStore,
    haptics,
    images,
    keyValueStore: AsyncStorage,
    legalUrls,
    liveUpdates: mqttLiveUpdates,
    pdf,
    push,
    secureStore: scopeToInstallation(secureStore, AsyncStorage),
    sqlite,
  };
}
