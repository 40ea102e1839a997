import { randomUUID } from "node:crypto";

import { buildNewUserLogin } from "../../dev/backend/buildNewUserLogin";
import { startTestBackend } from "../../dev/backend/startTestBackend";
import { DevApiClient } from "../../dev/DevApiClient";
import type { ApiConfig } from "../../src/types/adapters";
import { FakeNetwork } from "../fakes/FakeNetwork";
import { FakeServer } from "../server/FakeServer";

export const BACKEND_TIMEOUT_MS = 120_000;

export interface Backend {
  /** Called once per test. */
  createApiConfig(): ApiConfig;
  /** Resolves to the token of a user who has never signed in. */
  createIdentityToken(nonce: string): Promise<string>;
  stop(): Promise<void>;
}

export async function startInMemoryBackend(): Promise<Backend> {
  return {
    createApiConfig: () => ({
      baseUrl: "",
      transport: new FakeNetwork(new FakeServer()).transport,
      pullIntervalMs: null,
    }),
    createIdentityToken: async () => randomUUID(),
    async stop() {},
  };
}

export async function startRealBackend(): Promise<Backend> {
  const { apiBaseUrl, stop } = await startTestBackend();
  const devApi = new DevApiClient(apiBaseUrl);
  return {
    createApiConfig: () => ({ baseUrl: apiBaseUrl, pullIntervalMs: null }),
    createIdentityToken: (nonce) =>
      devApi.createIdentityToken(buildNewUserLogin(), nonce),
    stop,
  };
}
