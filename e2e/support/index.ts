export { expect } from "@playwright/test";

export { captureScreenshot } from "./captureScreenshot";
export { test } from "./fixtures";
export type { DeviceOptions, TestDevice } from "./TestDevice";
