import { Platform } from "react-native";

import { renderApp, type RenderAppOptions, type TestApp } from "./renderApp";
import { pressButton, pressControl } from "./userActions";

/** Renders the app on its Calendar tab, as the front desk unless `role` is given. */
export async function renderCalendar(
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const app = await renderApp({ role: "front_desk", ...options });
  await openCalendarTab();
  return app;
}

export function openCalendarTab(): Promise<void> {
  return pressControl(Platform.OS === "ios" ? "button" : "tab", "Calendar");
}

export async function selectCalendarView(label: string): Promise<void> {
  await pressButton(/^View:/);
  await pressButton(label);
}
