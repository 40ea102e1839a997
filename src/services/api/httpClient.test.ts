import type { AxiosAdapter } from "axios";

import { createHttpClient } from "./httpClient";

test("a captive portal's HTML response counts as unreachable", async () => {
  const transport: AxiosAdapter = async (config) => ({
    config,
    data: "<html>Log in to Wi-Fi</html>",
    headers: {},
    status: 200,
    statusText: "OK",
  });
  const http = createHttpClient({
    baseUrl: "",
    transport,
    pullIntervalMs: null,
  });

  await expect(http.get("/sync/pull")).rejects.toMatchObject({
    code: "unreachable",
  });
});
