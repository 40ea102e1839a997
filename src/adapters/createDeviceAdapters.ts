import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "../types/adapters";
import { appleSignIn } from "./appleSignIn";
import { camera } from "./camera";
import { DateTimePicker } from "./DateTimePicker";
import { createDevice } from "./device";
import { fileStore } from "./fileStore";
import { haptics } from "./haptics";
import { images } from "./images";
import { mqttLiveUpdates } from "./mqttLiveUpdates";
import { pdf } from "./pdf";
import { secureStore } from "./secureStore";
import { sqlite } from "./sqlite";

const PULL_INTERVAL_MS = 30_000;

export function createDeviceAdapters(apiBaseUrl: string): Adapters {
  return {
    api: { baseUrl: apiBaseUrl, pullIntervalMs: PULL_INTERVAL_MS },
    appleSignIn,
    camera,
    DateTimePicker,
    device: createDevice(),
    fileStore,
    haptics,
    images,
    keyValueStore: AsyncStorage,
    liveUpdates: mqttLiveUpdates,
    pdf,
    secureStore,
    sqlite,
  };
}
