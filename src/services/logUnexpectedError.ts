import { HttpRequestError } from "../types/HttpRequestError";
import { InvalidImageError } from "../types/InvalidImageError";

/** Logs an error from background work. A failed request or refused image is routine and is not logged. */
export function logUnexpectedError(error: unknown): void {
  if (error instanceof InvalidImageError) return;
  if (!(error instanceof HttpRequestError)) console.error(error);
}
