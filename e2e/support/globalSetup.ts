import { startPdfServer } from "../../dev/backend/pdfServer";
import { startTestBackend } from "../../dev/backend/startTestBackend";
import { BUNDLE_DIRECTORY, exportWebBundle } from "./exportWebBundle";
import { serveDirectory } from "./serveDirectory";
import { saveServiceUrls } from "./serviceUrls";

/** Starts this run's services, and resolves to the function that stops them. */
export default async function startServices(): Promise<() => Promise<void>> {
  await exportWebBundle();
  const appUrl = await serveDirectory(BUNDLE_DIRECTORY);
  const { apiBaseUrl, brokerUrl, stop } = await startTestBackend();
  const pdfServerUrl = await startPdfServer();
  saveServiceUrls({ appUrl, pdfServerUrl, apiBaseUrl, brokerUrl });
  return stop;
}
