import type { Adapters, SecureStore } from "../types/adapters";
import type { Schemas } from "../types/api";
import { exchangeIdentityToken, requestNonce } from "./api/accountApi";
import { createHttpClient } from "./api/httpClient";
import { signInWithBrowser } from "./browserSignInService";

const SESSION_KEY = "hoistbook.session";

export type Session = Schemas["SignInResponse"];

/** Resolves to null if the user cancels. */
export async function signInWithApple({
  api,
  appleSignIn,
}: Adapters): Promise<Session | null> {
  const http = createHttpClient(api);
  if ("openAuthorizationUrl" in appleSignIn)
    return signInWithBrowser(http, appleSignIn);
  const credential = await appleSignIn.requestCredential(
    await requestNonce(http),
  );
  return credential && exchangeIdentityToken(http, credential);
}

export async function loadSession(
  secureStore: SecureStore,
): Promise<Session | null> {
  return JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? "null");
}

export function saveSession(
  secureStore: SecureStore,
  session: Session,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(SESSION_KEY);
}
