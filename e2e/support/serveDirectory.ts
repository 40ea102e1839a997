import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { LOOPBACK_HOST } from "../../dev/backend/ports";

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".wasm": "application/wasm",
};

/** Serves `directory` on a free port until this process exits, and resolves to its URL. */
export async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(async (request, response) => {
    try {
      const { pathname } = new URL(request.url ?? "/", "http://localhost");
      const fileName =
        pathname === "/"
          ? "index.html"
          : path.normalize(decodeURIComponent(pathname));
      const body = await readFile(path.join(directory, fileName));
      const contentType =
        CONTENT_TYPES[path.extname(fileName)] ?? "application/octet-stream";
      response.writeHead(200, { "Content-Type": contentType }).end(body);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), "listening");
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
