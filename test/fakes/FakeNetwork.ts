import { type AxiosAdapter, AxiosError } from "axios";

import type { FakeServer } from "../server/FakeServer";

/** One device's connection to the in-memory server. */
export class FakeNetwork {
  /** Requests do not reach the server. */
  isOffline = false;
  /** The server handles requests, but its responses are lost. */
  dropsResponses = false;
  /** Requests for this path alone do not reach the server. */
  failingPath: string | null = null;
  /** The delay of each response, on the fake clock. */
  latencyMs = 0;

  constructor(private readonly server: FakeServer) {}

  readonly transport: AxiosAdapter = async (config) => {
    if (this.isOffline || config.url === this.failingPath)
      throw createNetworkError();
    const { status, body, contentType } = this.server.handleRequest({
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      body:
        typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      sessionToken: String(config.headers.Authorization ?? "").replace(
        "Bearer ",
        "",
      ),
    });
    if (this.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.dropsResponses) throw createNetworkError();

    const data = contentType ? body : JSON.stringify(body);
    const headers = { "content-type": contentType ?? "application/json" };
    const response = { config, data, headers, status, statusText: "" };
    if (status < 400) return response;
    throw new AxiosError(`status=${status}`, undefined, config, null, response);
  };
}

function createNetworkError(): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}
