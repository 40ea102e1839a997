import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { openURL } from "expo-linking";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { AppState } from "react-native";
import { v7 as uuidV7 } from "uuid";

import type { Device } from "../types/adapters";

export function createDevice(): Device {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    locale: locale.languageTag,
    regionCode: locale.regionCode,
    timeZone: calendar.timeZone ?? "UTC",
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    getTimeMs: () => Date.now(),
    generateUuid: () => uuidV7({ random: getRandomValues(new Uint8Array(16)) }),
    onForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
    async openUrl(url) {
      await openURL(url);
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
