import axios, { type AxiosError, type AxiosInstance } from "axios";

import type { ApiConfig } from "../../types/adapters";
import type { Schemas } from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = AxiosInstance;

export interface Authentication {
  sessionToken: string;
  onError(error: HttpRequestError): void;
}

/** Creates a client whose requests reject only with `HttpRequestError`. */
export function createHttpClient(
  config: ApiConfig,
  authentication?: Authentication,
): HttpClient {
  const http = axios.create({
    baseURL: config.baseUrl,
    adapter: config.transport,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authentication && {
      Authorization: `Bearer ${authentication.sessionToken}`,
    },
    // A captive portal answers 200 with HTML, which must count as a failure.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  http.interceptors.response.use(
    null,
    (axiosError: AxiosError<Partial<Schemas["ErrorBody"]>>) => {
      const body = axiosError.response?.data;
      const error = new HttpRequestError(
        body?.code ?? "unreachable",
        body?.message ?? axiosError.message,
        body,
      );
      authentication?.onError(error);
      throw error;
    },
  );
  return http;
}
