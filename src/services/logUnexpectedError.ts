import { HttpRequestError } from "../types/HttpRequestError";
import { InvalidImageError } from "../types/InvalidImageError";
import { SeriesSplitError } from "../types/SeriesSplitError";
import { UnconfirmedTimerError } from "../types/UnconfirmedTimerError";

/** Logs an error from background work. A failed request or refused input is routine and is not logged. */
export function logUnexpectedError(error: unknown): void {
  if (error instanceof InvalidImageError) return;
  if (error instanceof SeriesSplitError) return;
  if (error instanceof UnconfirmedTimerError) return;
  if (!(error instanceof HttpRequestError)) console.error(error);
}
