import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { runDatabaseSteps } from "./database";
import { findFreePort, LOOPBACK_HOST } from "./ports";
import { ProcessGroup } from "./ProcessGroup";
import { type BackendUrls, startBackend } from "./startBackend";

export interface TestBackend extends BackendUrls {
  databaseUrl: string;
  /** Stops the processes and drops the database. */
  stop(): Promise<void>;
}

export function generateDatabaseUrl(): string {
  const url = new URL(
    process.env.TEST_POSTGRES_URL || "postgresql://localhost/postgres",
  );
  url.pathname = `/hoistbook_e2e_${randomBytes(6).toString("hex")}`;
  return url.toString();
}

/** Starts the real API, a worker and a broker on free ports, with a new, empty database. */
export async function startTestBackend(): Promise<TestBackend> {
  const databaseUrl = generateDatabaseUrl();
  const mailDirectory = await mkdtemp(path.join(tmpdir(), "hoistbook-mail-"));
  const processes = new ProcessGroup();

  async function stopBackend(): Promise<void> {
    await processes.stopProcesses();
    await runDatabaseSteps(databaseUrl, ["drop"]);
    await rm(mailDirectory, { recursive: true });
  }

  try {
    await runDatabaseSteps(databaseUrl, ["create", "migrate"]);
    const [apiPort, mqttPort, mqttWebSocketPort] = await Promise.all([
      findFreePort(),
      findFreePort(),
      findFreePort(),
    ]);
    const urls = await startBackend(processes, {
      databaseUrl,
      host: LOOPBACK_HOST,
      apiPort,
      mqttPort,
      mqttWebSocketPort,
      serverEnv: { MAIL_DIRECTORY: mailDirectory },
      isReloadEnabled: false,
    });
    return { ...urls, databaseUrl, stop: stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
