import type { BrowserContext, Route, WebSocketRoute } from "@playwright/test";

import type { BackendUrls } from "../../dev/backend/startBackend";

function abortRequest(route: Route): Promise<void> {
  return route.abort("internetdisconnected");
}

/**
 * Disconnects one device from the API and the broker. Unlike `context.setOffline`,
 * it leaves the bundle reachable, as an installed app's is.
 */
export class DeviceNetwork {
  private isOffline = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(
    private readonly context: BrowserContext,
    private readonly urls: BackendUrls,
  ) {}

  /** Must run before the page loads. */
  async interceptBrokerConnections(): Promise<void> {
    await this.context.routeWebSocket(
      (url) => url.origin === this.urls.brokerUrl,
      async (socket) => {
        if (this.isOffline) await socket.close();
        else this.sockets.push(socket, socket.connectToServer());
      },
    );
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    await this.context.route(`${this.urls.apiBaseUrl}/**`, abortRequest);
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async goOnline(): Promise<void> {
    await this.context.unroute(`${this.urls.apiBaseUrl}/**`, abortRequest);
    this.isOffline = false;
  }
}
