import type { BrowserContext } from "@playwright/test";

// Chromium itself logs these for failed requests, including those that the app handles.
const BROWSER_NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|WebSocket is already in)/;

/** Appends the uncaught exceptions and console errors in `context` to `errors`. */
export function recordAppErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on("weberror", (webError) => {
    const error = webError.error();
    errors.push(error.stack || error.message);
  });
  context.on("console", (message) => {
    if (
      message.type() === "error" &&
      !BROWSER_NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}
