import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

import { AppleButton } from "../components/AppleButton";
import type { BrowserAppleSignIn } from "../types/browserAppleSignIn";

const REDIRECT_URL = "hoistbook://sign-in";
const VERIFIER_BYTE_COUNT = 32;

export const browserAppleSignIn: BrowserAppleSignIn = {
  Button: AppleButton,

  async generateProofKey() {
    const bytes = getRandomValues(new Uint8Array(VERIFIER_BYTE_COUNT));
    const codeVerifier = Array.from(bytes, (byte) =>
      byte.toString(16).padStart(2, "0"),
    ).join("");
    const codeChallenge = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      codeVerifier,
    );
    return { codeVerifier, codeChallenge };
  },

  async openAuthorizationUrl(url) {
    // Fetching a two-factor code from another app must not discard the tab.
    const result = await openAuthSessionAsync(url, REDIRECT_URL, {
      showInRecents: true,
    });
    return result.type === "success" ? result.url : null;
  },
};
