import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { buildNewUserLogin } from "../../dev/backend/buildNewUserLogin";
import { findInviteCode } from "../../dev/backend/findInviteCode";
import { startTestBackend } from "../../dev/backend/startTestBackend";
import { DevApiClient } from "../../dev/DevApiClient";
import type { ApiConfig } from "../../src/types/adapters";
import { FakeNetwork } from "../fakes/FakeNetwork";
import { FakeServer } from "../server/FakeServer";
import { INVITE_CODE } from "../server/routes/teamRoutes";

const BACKEND_TIMEOUT_MS = 120_000;
const MAIL_POLL_COUNT = 100;
const MAIL_POLL_INTERVAL_MS = 250;

export interface Backend {
  /** Called once per test. */
  createApiConfig(): ApiConfig;
  /** Returns the value that sends `content` as a file in a `FormData`. */
  createFormPart(content: Buffer<ArrayBuffer>): Blob;
  /** Resolves to the token of a user who has never signed in. */
  createIdentityToken(nonce: string): Promise<string>;
  waitForInviteCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

async function startInMemoryBackend(): Promise<Backend> {
  return {
    createApiConfig: () => ({
      baseUrl: "",
      transport: new FakeNetwork(new FakeServer()).transport,
      pullIntervalMs: null,
    }),
    // The same representation as `FakeFileStore.createFormPart`.
    createFormPart: (content) => content.toString() as unknown as Blob,
    createIdentityToken: async () => randomUUID(),
    waitForInviteCode: async () => INVITE_CODE,
    async stop() {},
  };
}

async function waitForMailedCode(
  apiBaseUrl: string,
  email: string,
): Promise<string> {
  for (let index = 0; index < MAIL_POLL_COUNT; index += 1) {
    const code = await findInviteCode(apiBaseUrl, email);
    if (code) return code;
    await setTimeout(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`No invite mail reached email=${email}`);
}

async function startRealBackend(): Promise<Backend> {
  const { apiBaseUrl, stop } = await startTestBackend();
  const devApi = new DevApiClient(apiBaseUrl);
  return {
    createApiConfig: () => ({ baseUrl: apiBaseUrl, pullIntervalMs: null }),
    createFormPart: (content) => new Blob([content]),
    createIdentityToken: (nonce) =>
      devApi.createIdentityToken(buildNewUserLogin(), nonce),
    waitForInviteCode: (email) => waitForMailedCode(apiBaseUrl, email),
    stop,
  };
}

/** Defines the same tests for the in-memory server and the real server. */
export function describeBackends(
  defineTests: (getBackend: () => Backend) => void,
): void {
  describe.each([
    { name: "in-memory", startBackend: startInMemoryBackend },
    { name: "real", startBackend: startRealBackend },
  ])("the $name server", ({ startBackend }) => {
    let backend: Backend;

    beforeAll(async () => {
      jest.useRealTimers();
      backend = await startBackend();
    }, BACKEND_TIMEOUT_MS);

    afterAll(() => backend?.stop(), BACKEND_TIMEOUT_MS);

    defineTests(() => backend);
  });
}
