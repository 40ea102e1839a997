/** Renders PDFs with Chromium for the browser preview, where expo-print produces no file. */
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import { type Browser, chromium } from "@playwright/test";

import type { PageLayout } from "../../src/types/pdf";
import { getChromiumLaunchOptions } from "./chromium";
import { LOOPBACK_HOST } from "./ports";

export interface PdfRequest {
  html: string;
  pageLayout: PageLayout;
}

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** The page runs no script and makes no request. */
export async function renderPdf(
  browser: Browser,
  { html, pageLayout }: PdfRequest,
): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  const margin = formatInches(pageLayout.margin);
  await page.setContent(html);
  const pdf = await page.pdf({
    width: formatInches(pageLayout.width),
    height: formatInches(pageLayout.height),
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  });
  await page.close();
  return pdf;
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const body = (await json(request)) as PdfRequest;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const pdf = await renderPdf(browser, body);
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } finally {
    await browser.close();
  }
}

/** Listens on a free loopback port until this process exits, and resolves to its URL. */
export async function startPdfServer(): Promise<string> {
  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    handleRequest(request, response).catch((error) => {
      console.error(`Rendering a PDF failed: ${error}`);
      response.statusCode = 500;
      response.end();
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  server.unref();
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
