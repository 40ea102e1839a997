import type { AxiosAdapter } from "axios";

import { createHttpClient } from "./api/httpClient";
import { signInWithBrowser } from "./browserSignInService";

/** Responds with each request's own body. */
const echoRequest: AxiosAdapter = async (config) => ({
  config,
  data: config.data,
  headers: {},
  status: 200,
  statusText: "OK",
});

function signInWithRedirect(redirectUrl: string | null) {
  const http = createHttpClient({
    baseUrl: "https://hoistbook.invalid",
    transport: echoRequest,
    pullIntervalMs: null,
  });
  return signInWithBrowser(http, {
    Button: () => null,
    generateProofKey: async () => ({
      codeVerifier: "verifier",
      codeChallenge: "challenge",
    }),
    openAuthorizationUrl: async () => redirectUrl,
  });
}

test("the redirect's code is exchanged together with the verifier", async () => {
  const requestBody = await signInWithRedirect("hoistbook://sign-in?code=abc");

  expect(requestBody).toEqual({ code: "abc", codeVerifier: "verifier" });
});

test.each([null, "hoistbook://sign-in?error=cancelled"])(
  "redirectUrl=%s is a cancellation",
  async (redirectUrl) => {
    expect(await signInWithRedirect(redirectUrl)).toBeNull();
  },
);

test("a failed callback rejects with its error code", async () => {
  const signIn = signInWithRedirect(
    "hoistbook://sign-in?error=service_unavailable",
  );

  await expect(signIn).rejects.toMatchObject({ code: "service_unavailable" });
});
