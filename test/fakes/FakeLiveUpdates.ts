import type {
  LiveUpdateListener,
  LiveUpdates,
  Unsubscribe,
} from "../../src/types/adapters";
import type { BrokerCredentials } from "../../src/types/api";
import type { FakeServer } from "../server/FakeServer";
import type { FakeNetwork } from "./FakeNetwork";

/** Delivers the server's events in process, in place of the MQTT broker. */
export class FakeLiveUpdates implements LiveUpdates {
  dropsEvents = false;
  private readonly listeners = new Set<LiveUpdateListener>();

  constructor(server: FakeServer, network: FakeNetwork) {
    server.records.commits.addListener((syncVersion) => {
      if (this.dropsEvents || network.isOffline) return;
      this.listeners.forEach((listener) => listener.onEvent(syncVersion));
    });
  }

  openConnection(
    _credentials: BrokerCredentials,
    listener: LiveUpdateListener,
  ): Unsubscribe {
    this.listeners.add(listener);
    queueMicrotask(() => listener.onSubscribe());
    return () => void this.listeners.delete(listener);
  }

  closeConnections(): void {
    this.listeners.forEach((listener) => listener.onClose("connectionLost"));
    this.listeners.clear();
  }
}
