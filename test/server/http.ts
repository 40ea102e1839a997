import type { ErrorCode } from "../../src/types/api";
import type { FakeServer } from "./FakeServer";

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  sessionToken: string;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  /** Present if `body` is binary. */
  contentType?: string;
}

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** The value of each `:name` segment is passed in `pathParameters`. */
  path: string;
  handleRequest(
    server: FakeServer,
    request: FakeRequest,
    pathParameters: string[],
  ): FakeResponse;
}

/** Thrown by a route to respond with the API's error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`status=${status} code=${code}`);
  }
}
