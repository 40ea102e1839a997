import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from "./paths";
import { LOOPBACK_HOST } from "./ports";
import type { ProcessGroup } from "./ProcessGroup";

interface BackendConfig {
  databaseUrl: string;
  /** The address on which devices reach the API and the broker. */
  host: string;
  apiPort: number;
  mqttPort: number;
  mqttWebSocketPort: number;
  /** Overrides of the defaults in `server/dev/settings.py`. */
  serverEnv?: Record<string, string>;
  /** Restarts the API when its source changes. */
  isReloadEnabled: boolean;
}

export interface BackendUrls {
  apiBaseUrl: string;
  brokerUrl: string;
}

/** Starts the broker, the worker and the API in `processes`, and resolves when the API responds. */
export async function startBackend(
  processes: ProcessGroup,
  config: BackendConfig,
): Promise<BackendUrls> {
  const { host, apiPort, mqttPort, mqttWebSocketPort } = config;
  const apiBaseUrl = `http://${host}:${apiPort}`;
  const brokerUrl = `ws://${host}:${mqttWebSocketPort}`;
  const env = {
    ...process.env,
    ...config.serverEnv,
    // Celery would prefer this variable to the dev database.
    CELERY_BROKER_URL: undefined,
    DATABASE_URL: config.databaseUrl,
    MQTT_HOST: LOOPBACK_HOST,
    MQTT_PORT: String(mqttPort),
    MQTT_PUBLIC_URL: brokerUrl,
    MQTT_WEBSOCKET_HOST: host,
    MQTT_WEBSOCKET_PORT: String(mqttWebSocketPort),
  };

  processes.startProcess(
    process.execPath,
    ["--import=tsx", "backend/broker.mts"],
    { cwd: DEV_DIRECTORY, env },
  );
  await processes.waitForUrl(`http://${host}:${mqttWebSocketPort}`);

  processes.startProcess(PYTHON_PATH, ["-m", "dev.worker"], {
    cwd: SERVER_DIRECTORY,
    env,
  });
  processes.startProcess(
    PYTHON_PATH,
    [
      "-m",
      "uvicorn",
      "dev.main:create_dev_app",
      "--factory",
      `--host=${host}`,
      `--port=${apiPort}`,
      "--log-level=warning",
      // Longer than any client's, so that no request races the closing of an idle socket.
      "--timeout-keep-alive=600",
      "--timeout-graceful-shutdown=3",
      ...(config.isReloadEnabled
        ? ["--reload", "--reload-dir=hoistbook", "--reload-dir=dev"]
        : []),
    ],
    { cwd: SERVER_DIRECTORY, env },
  );
  await processes.waitForUrl(`${apiBaseUrl}/health`);

  return { apiBaseUrl, brokerUrl };
}
