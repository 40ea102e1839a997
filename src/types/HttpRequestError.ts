import type { ErrorCode } from "./api";

/** `unreachable` means that no response came from the API itself. */
export type FailureCode = ErrorCode | "unreachable";

export class HttpRequestError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly responseBody?: unknown,
  ) {
    super(message);
    this.name = "HttpRequestError";
  }
}

export function hasFailureCode(error: unknown, code: FailureCode): boolean {
  return error instanceof HttpRequestError && error.code === code;
}
