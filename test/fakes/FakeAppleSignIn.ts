import { createElement } from "react";

import type { AppleCredential, AppleSignIn } from "../../src/types/adapters";

export class FakeAppleSignIn implements AppleSignIn {
  /** The user who signs in next; null cancels the prompt. */
  userId: string | null = "new-user";

  // A host element, because service tests cannot import react-native.
  readonly Button: AppleSignIn["Button"] = ({ onPress }) =>
    createElement("Text", { role: "button", onPress }, "Sign in with Apple");

  async requestCredential(): Promise<AppleCredential | null> {
    return this.userId ? { identityToken: this.userId, fullName: null } : null;
  }
}
