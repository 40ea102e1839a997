import type { BackendUrls } from "../../dev/backend/startBackend";

export interface ServiceUrls extends BackendUrls {
  appUrl: string;
  pdfServerUrl: string;
}

/** Passes `urls` to Playwright's workers, which inherit the environment. */
export function saveServiceUrls(urls: ServiceUrls): void {
  process.env.E2E_SERVICE_URLS = JSON.stringify(urls);
}

export function loadServiceUrls(): ServiceUrls {
  if (!process.env.E2E_SERVICE_URLS) {
    throw new Error("E2E_SERVICE_URLS is not set; globalSetup has not run");
  }
  return JSON.parse(process.env.E2E_SERVICE_URLS);
}
