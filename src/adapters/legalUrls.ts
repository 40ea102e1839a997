import Constants from "expo-constants";

import type { LegalUrls } from "../types/billing";

export function loadLegalUrls(): LegalUrls {
  const { termsUrl, privacyUrl } = Constants.expoConfig?.extra ?? {};
  if (typeof termsUrl !== "string" || typeof privacyUrl !== "string") {
    throw new Error(
      "extra.termsUrl or extra.privacyUrl is missing; build with HOISTBOOK_TERMS_URL and HOISTBOOK_PRIVACY_URL set",
    );
  }
  return { termsUrl, privacyUrl };
}
