import type { BrowserContext } from "@playwright/test";

const RECORDED_MESSAGE_TYPES = ["error", "warning"];
const IGNORED_MESSAGE_PATTERNS = [
  // Chromium itself logs these for failed requests, including those that the app handles.
  /^(Failed to load resource|WebSocket connection to|WebSocket is already in)/,
  // expo-notifications logs this when a browser imports it.
  /^\[expo-notifications\] Listening to push token changes/,
];

/** Appends the uncaught exceptions, console errors and warnings in `context` to `errors`. */
export function recordAppErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on("weberror", (webError) => {
    const error = webError.error();
    errors.push(error.stack || error.message);
  });
  context.on("console", (message) => {
    const text = message.text();
    if (
      RECORDED_MESSAGE_TYPES.includes(message.type()) &&
      !IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
}
