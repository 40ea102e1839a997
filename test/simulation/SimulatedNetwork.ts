import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { LiveUpdates } from "../../src/types/adapters";
import { EventChannel } from "../../src/utils/EventChannel";
import type { Random } from "./Random";
import type { Scheduler } from "./Scheduler";
import type { SimulatedDevice } from "./SimulatedDevice";
import type { SimulationBackend } from "./SimulationBackend";
import { countEvent } from "./statistics";

const MAX_LATENCY_MS = 400;
const MAX_DUPLICATE_DELAY_MS = 10_000;
const MAX_FAILURE_DELAY_MS = 5_000;
const FAULT_PROBABILITIES = {
  duplicatedRequest: 0.15,
  lostEvent: 0.4,
  lostRequest: 0.08,
  lostResponse: 0.08,
  oversizedBatch: 0.3,
  shortPage: 0.15,
};

export interface Exchange {
  device: SimulatedDevice;
  request: InternalAxiosRequestConfig<string>;
  response: AxiosResponse<string>;
}

interface PublishedEvent {
  topic: string;
  syncVersion: number;
}

function countMutations({ url, data }: Exchange["request"]): number {
  return url === "/sync/push" ? JSON.parse(String(data)).mutations.length : 0;
}

function buildTooLargeResponse(
  config: Exchange["request"],
): Exchange["response"] {
  const data = JSON.stringify({ code: "payload_too_large" });
  return { config, data, headers: {}, status: 413, statusText: "" };
}

function createResponseError(response: Exchange["response"]): AxiosError {
  const message = `status=${response.status}`;
  return new AxiosError(message, undefined, response.config, null, response);
}

/** Carries requests and live events between the devices and the real API, unreliably. */
export class SimulatedNetwork {
  areFaultsEnabled = false;
  private readonly events = new EventChannel<PublishedEvent>();

  constructor(
    private readonly backend: SimulationBackend,
    private readonly scheduler: Scheduler,
    private readonly random: Random,
    /** Observes every request that reaches the server, in the server's order. */
    private readonly onExchange: (exchange: Exchange) => Promise<void>,
  ) {}

  createTransport(device: SimulatedDevice): AxiosAdapter {
    return async (request) => {
      await this.random.waitUpTo(MAX_LATENCY_MS);
      if (device.isOffline || this.injectFault("lostRequest"))
        return this.failRequest();
      if (countMutations(request) > 1 && this.injectFault("oversizedBatch"))
        throw createResponseError(buildTooLargeResponse(request));
      if (request.method === "post" && this.injectFault("duplicatedRequest")) {
        void this.random
          .waitUpTo(MAX_DUPLICATE_DELAY_MS)
          .then(() => this.deliverRequest(device, request));
      }
      const response = await this.deliverRequest(device, request);
      await this.random.waitUpTo(MAX_LATENCY_MS);
      if (device.isOffline || this.injectFault("lostResponse"))
        return this.failRequest();
      if (response.status < 400) return response;
      throw createResponseError(response);
    };
  }

  createLiveUpdates(device: SimulatedDevice): LiveUpdates {
    return {
      openConnection: ({ topics }, listener) => {
        void this.random
          .waitUpTo(MAX_LATENCY_MS)
          .then(() => listener.onSubscribe());
        return this.events.addListener(({ topic, syncVersion }) => {
          if (
            !topics.includes(topic) ||
            device.isOffline ||
            this.injectFault("lostEvent")
          )
            return;
          void this.random
            .waitUpTo(MAX_LATENCY_MS)
            .then(() => listener.onEvent(syncVersion));
        });
      },
    };
  }

  private deliverRequest(
    device: SimulatedDevice,
    request: Exchange["request"],
  ): Promise<Exchange["response"]> {
    const { method, url, data, headers, params } = request;
    const isPageShort = url === "/sync/pull" && this.injectFault("shortPage");
    return this.scheduler.runIoTask(async () => {
      const response = await this.backend.sendRequest<string>({
        method,
        url,
        data,
        headers,
        params: isPageShort
          ? { ...params, limit: this.random.generateInteger(1, 4) }
          : params,
        responseType: "text",
        validateStatus: (status) => status < 500,
      });
      countEvent("request");
      await this.onExchange({ device, request, response });
      const events: PublishedEvent[] = JSON.parse(
        response.headers["x-published-events"],
      );
      for (const event of events) {
        expect(event.topic).toContain(`shop/${device.login.shopId}/`);
        this.events.emitEvent(event);
      }
      return response;
    });
  }

  private injectFault(name: keyof typeof FAULT_PROBABILITIES): boolean {
    const isInjected =
      this.areFaultsEnabled &&
      this.random.generateBoolean(FAULT_PROBABILITIES[name]);
    if (isInjected) countEvent(`fault ${name}`);
    return isInjected;
  }

  private async failRequest(): Promise<never> {
    await this.random.waitUpTo(MAX_FAILURE_DELAY_MS);
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  }
}
