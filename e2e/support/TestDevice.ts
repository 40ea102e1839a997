import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import type { TestLogin } from "../../dev/DevApiClient";
import type { TestOverrides } from "../../dev/testOverrides";
import { DeviceNetwork } from "./DeviceNetwork";
import type { ServiceUrls } from "./serviceUrls";

const SIGN_IN_TIMEOUT_MS = 90_000;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

export interface DeviceOptions {
  /** Defaults to `phone`. */
  viewport?: keyof typeof VIEWPORTS;
  colorScheme?: "light" | "dark";
  /** Defaults to `en-AU`. */
  locale?: string;
  /** Defaults to `Australia/Melbourne`. */
  timeZone?: string;
  /** Set to false to prove that a change arrives through MQTT. */
  isPeriodicPullEnabled?: boolean;
  /** Defaults to `denied`, so that no prompt or banner covers the screen. */
  pushPermission?: TestOverrides["pushPermission"];
}

/** One installation of the app, with its own storage and network. */
export interface TestDevice {
  page: Page;
  /** Signs in from the sign-in screen, and waits for that screen to close. */
  signIn(login: TestLogin): Promise<void>;
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Discards the app's memory and keeps its storage. Also works offline. */
  restartApp(): Promise<void>;
}

export function buildContextOptions({
  viewport = "phone",
  colorScheme = "light",
  locale = "en-AU",
  timeZone = "Australia/Melbourne",
}: DeviceOptions): BrowserContextOptions {
  return {
    viewport: VIEWPORTS[viewport],
    hasTouch: true,
    isMobile: true,
    colorScheme,
    locale,
    timezoneId: timeZone,
  };
}

/** Runs in the page. */
export function assignTestOverrides(overrides: TestOverrides): void {
  globalThis.hoistbookTestOverrides = {
    ...globalThis.hoistbookTestOverrides,
    ...overrides,
  };
}

async function signIn(page: Page, login: TestLogin): Promise<void> {
  const timeout = SIGN_IN_TIMEOUT_MS;
  const appleButton = page.getByRole("button", { name: "Sign in with Apple" });
  await page.evaluate(assignTestOverrides, { logins: [login] });
  await appleButton.click({ timeout });
  await Promise.all([
    page.waitForResponse("**/auth/apple", { timeout }),
    page.getByRole("button", { name: login.name }).click(),
  ]);
  await expect(appleButton).toBeHidden({ timeout });
}

export async function launchApp(
  context: BrowserContext,
  urls: ServiceUrls,
  { isPeriodicPullEnabled, pushPermission = "denied" }: DeviceOptions,
): Promise<TestDevice> {
  const network = new DeviceNetwork(context, urls);
  await network.interceptBrokerConnections();
  await context.addInitScript(assignTestOverrides, {
    apiBaseUrl: urls.apiBaseUrl,
    pdfServerUrl: urls.pdfServerUrl,
    isPeriodicPullEnabled,
    pushPermission,
  });
  const page = await context.newPage();
  await page.goto(urls.appUrl);
  return {
    page,
    signIn: (login) => signIn(page, login),
    goOffline: () => network.goOffline(),
    goOnline: () => network.goOnline(),
    restartApp: async () => {
      await page.goto(urls.appUrl);
    },
  };
}
