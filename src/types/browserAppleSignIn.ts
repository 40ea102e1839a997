import type { ComponentType } from "react";

interface ProofKey {
  codeVerifier: string;
  /** The hexadecimal SHA-256 of `codeVerifier`. */
  codeChallenge: string;
}

/** Sign in with Apple on a platform without Apple's own prompt. */
export interface BrowserAppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  generateProofKey(): Promise<ProofKey>;
  /** Resolves to the URL that redirected to the app, or null if the user closes the browser. */
  openAuthorizationUrl(url: string): Promise<string | null>;
}
