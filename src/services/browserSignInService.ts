import type { ErrorCode, Schemas } from "../types/api";
import type { BrowserAppleSignIn } from "../types/browserAppleSignIn";
import { HttpRequestError } from "../types/HttpRequestError";
import { exchangeBrowserCode, requestAuthorizationUrl } from "./api/accountApi";
import type { HttpClient } from "./api/httpClient";

/** Resolves to null if the user cancels. */
export async function signInWithBrowser(
  http: HttpClient,
  browser: BrowserAppleSignIn,
): Promise<Schemas["SignInResponse"] | null> {
  const { codeVerifier, codeChallenge } = await browser.generateProofKey();
  const redirectUrl = await browser.openAuthorizationUrl(
    await requestAuthorizationUrl(http, { codeChallenge }),
  );
  if (!redirectUrl) return null;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get("code");
  if (code) return exchangeBrowserCode(http, { code, codeVerifier });
  const error = searchParams.get("error");
  if (error === "cancelled") return null;
  throw new HttpRequestError(
    error as ErrorCode,
    `The sign-in callback returned error=${error}`,
  );
}
