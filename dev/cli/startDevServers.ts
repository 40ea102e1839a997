/** The script behind `npm run dev`. With `-- --lan`, it also serves phones on the local network. */
import { parseArgs } from "node:util";

import { runDatabaseSteps } from "../backend/database";
import { DEV_DIRECTORY, EXPO_PATH } from "../backend/paths";
import { startPdfServer } from "../backend/pdfServer";
import { LOOPBACK_HOST } from "../backend/ports";
import { ProcessGroup } from "../backend/ProcessGroup";
import { startBackend } from "../backend/startBackend";
import {
  DEFAULT_API_PORT,
  findLanAddress,
  getDatabaseUrl,
  readFreePort,
} from "./environment";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const { lan: isLanEnabled } = parseArgs({
    options: { lan: { type: "boolean" } },
  }).values;
  const host = isLanEnabled ? findLanAddress() : LOOPBACK_HOST;
  const [appPort, apiPort, mqttPort, mqttWebSocketPort] = await Promise.all([
    readFreePort("HOISTBOOK_APP_PORT", 8081, "localhost"),
    readFreePort("HOISTBOOK_API_PORT", DEFAULT_API_PORT, host),
    readFreePort("HOISTBOOK_MQTT_PORT", 8411, LOOPBACK_HOST),
    readFreePort("HOISTBOOK_MQTT_WEBSOCKET_PORT", 8412, host),
  ]);

  const databaseUrl = getDatabaseUrl();
  await runDatabaseSteps(databaseUrl, ["create", "migrate", "seed"]);

  const processes = new ProcessGroup();
  async function stopAndExit(exitCode: number): Promise<void> {
    await processes.stopProcesses();
    process.exit(exitCode);
  }
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stopAndExit(0));
  }

  const { apiBaseUrl } = await startBackend(processes, {
    databaseUrl,
    host,
    apiPort,
    mqttPort,
    mqttWebSocketPort,
    isReloadEnabled: true,
  });
  processes.startProcess(
    EXPO_PATH,
    [
      "start",
      "--go",
      `--port=${appPort}`,
      isLanEnabled ? "--lan" : "--localhost",
    ],
    {
      cwd: DEV_DIRECTORY,
      // Expo needs the terminal for its QR code and keyboard commands.
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_DEV_API_URL: apiBaseUrl,
        EXPO_PUBLIC_DEV_PDF_URL: await startPdfServer(),
        REACT_NATIVE_PACKAGER_HOSTNAME: isLanEnabled ? host : undefined,
      },
    },
  );
  await processes.waitForUrl(`http://localhost:${appPort}/status`);

  console.log(`
Hoistbook is running. Ctrl-C stops it.

  Mechanic     http://mechanic.localhost:${appPort}   sign in as Sam Kowalski
  Front desk   http://desk.localhost:${appPort}       sign in as Priya Desai
  Phone        ${isLanEnabled ? `exp://${host}:${appPort}` : "npm run dev -- --lan"}
  API          ${apiBaseUrl}
`);
  await stopAndExit(await processes.waitForFirstExit());
});
