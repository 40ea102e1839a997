/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { test as base, type BrowserContext, expect } from "@playwright/test";

import { buildNewUserLogin } from "../../dev/backend/buildNewUserLogin";
import {
  type MemberApiClient,
  signInToApi,
} from "../../dev/backend/MemberApiClient";
import {
  type DemoShop,
  DevApiClient,
  type FreeShop,
  type ProShop,
  type TestLogin,
} from "../../dev/DevApiClient";
import { recordAppErrors } from "./recordAppErrors";
import { loadServiceUrls, type ServiceUrls } from "./serviceUrls";
import {
  buildContextOptions,
  type DeviceOptions,
  launchApp,
  type TestDevice,
} from "./TestDevice";

interface Fixtures {
  serviceUrls: ServiceUrls;
  devApi: DevApiClient;
  /** This test's own copy of the demo shop. */
  demoShop: DemoShop;
  /** A Pro shop with the demo team and no jobs. */
  proShop: ProShop;
  /** A free shop with one admin and no jobs. */
  freeShop: FreeShop;
  /** A user without a shop. */
  newUser: TestLogin;
  /** The errors of all devices. The test fails unless this is empty at its end. */
  appErrors: string[];
  /** Opens the app in a new browser context, signed in unless `login` is null. */
  openDevice(
    login: TestLogin | null,
    options?: DeviceOptions,
  ): Promise<TestDevice>;
  openApi(login: TestLogin): Promise<MemberApiClient>;
}

export const test = base.extend<Fixtures>({
  serviceUrls: ({}, provide) => provide(loadServiceUrls()),
  devApi: ({ serviceUrls }, provide) =>
    provide(new DevApiClient(serviceUrls.apiBaseUrl)),
  demoShop: async ({ devApi }, provide) =>
    provide(await devApi.createDemoShop()),
  proShop: async ({ devApi }, provide) => provide(await devApi.createProShop()),
  freeShop: async ({ devApi }, provide) =>
    provide(await devApi.createFreeShop()),
  newUser: ({}, provide) => provide(buildNewUserLogin()),
  openApi: ({ serviceUrls }, provide) =>
    provide((login) => signInToApi(serviceUrls.apiBaseUrl, login)),

  appErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, "uncaught exceptions, console errors and warnings").toEqual(
      [],
    );
  },

  openDevice: async ({ browser, serviceUrls, appErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (login, options = {}) => {
      const context = await browser.newContext(buildContextOptions(options));
      contexts.push(context);
      recordAppErrors(context, appErrors);
      const device = await launchApp(context, serviceUrls, options);
      if (login) await device.signIn(login);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
