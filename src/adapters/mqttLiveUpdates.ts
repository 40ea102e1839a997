import mqtt from "mqtt";

import type { LiveUpdates } from "../types/adapters";

const KEEPALIVE_SECONDS = 20;
const CONNECT_TIMEOUT_MS = 10_000;
// MQTT 3.1.1 CONNACK codes: bad user name or password, and not authorised.
const REFUSED_CREDENTIAL_CODES: unknown[] = [4, 5];

export const mqttLiveUpdates: LiveUpdates = {
  openConnection({ url, username, password, topics }, listener) {
    let areCredentialsRefused = false;
    const client = mqtt.connect(url, {
      clientId: username,
      username,
      password,
      keepalive: KEEPALIVE_SECONDS,
      connectTimeout: CONNECT_TIMEOUT_MS,
      reconnectPeriod: 0,
    });

    function handleClose(): void {
      client.end(true);
      listener.onClose(
        areCredentialsRefused ? "credentialsRefused" : "connectionLost",
      );
    }

    client.once("close", handleClose);
    client.on("error", (error) => {
      if ("code" in error && REFUSED_CREDENTIAL_CODES.includes(error.code)) {
        areCredentialsRefused = true;
      }
    });
    client.on("connect", () => {
      client.subscribe(topics, (error) => {
        if (!error) return listener.onSubscribe();
        areCredentialsRefused = true;
        client.end(true);
      });
    });
    client.on("message", (_topic, payload) => {
      const event: { syncVersion: number } = JSON.parse(payload.toString());
      listener.onEvent(event.syncVersion);
    });

    return () => {
      client.removeListener("close", handleClose);
      client.end(true);
    };
  },
};
