import type { Shop } from "../src/types/api";
import { renderApp, type RenderAppOptions, type TestApp } from "./renderApp";
import { pressButton, pressTab } from "./userActions";

export async function renderSettings(
  options?: RenderAppOptions,
): Promise<TestApp> {
  const app = await renderApp(options);
  await pressTab("Settings");
  return app;
}

/** Renders the app and presses the Settings row that matches `rowName`. */
export async function renderSettingsPage(
  rowName: RegExp,
  options?: RenderAppOptions,
): Promise<TestApp> {
  const app = await renderSettings(options);
  await pressButton(rowName);
  return app;
}

export function getServerShop({ server }: TestApp): Shop | undefined {
  return server.records.listRecords("shops")[0];
}
