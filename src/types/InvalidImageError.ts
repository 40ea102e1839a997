import type { ErrorCode } from "./api";

/** An image refused on the device, with the code that the server would give it. */
export class InvalidImageError extends Error {
  constructor(
    readonly code: Extract<ErrorCode, `${string}image${string}`>,
    message: string,
  ) {
    super(message);
    this.name = "InvalidImageError";
  }
}
