import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { Platform, StyleSheet } from "react-native";

import { radii, sizes } from "../theme/tokens";
import type { AppleCredential, AppleSignIn } from "../types/adapters";
import type { BrowserAppleSignIn } from "../types/browserAppleSignIn";
import { browserAppleSignIn } from "./browserAppleSignIn";

function AppleSignInButton({ onPress }: { onPress: () => void }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_REQUEST_CANCELED"
  );
}

async function requestCredential(
  nonce: string,
): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    if (!identityToken)
      throw new Error("signInAsync returned no identityToken");
    const name = [fullName?.givenName, fullName?.familyName]
      .filter(Boolean)
      .join(" ");
    return { identityToken, authorizationCode, fullName: name || null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const appleSignIn: AppleSignIn | BrowserAppleSignIn =
  Platform.OS === "ios"
    ? { Button: AppleSignInButton, requestCredential }
    : browserAppleSignIn;

const styles = StyleSheet.create({
  button: { height: sizes.mainAction },
});
