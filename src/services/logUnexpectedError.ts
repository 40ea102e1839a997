import { HttpRequestError } from "../types/HttpRequestError";

/** Logs an error from background work. A failed request is routine and is not logged. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof HttpRequestError)) console.error(error);
}
