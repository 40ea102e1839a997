/** The billing, catalogue and push routes that app tests rely on, checked on both servers. */
import { fetchSubscription } from "../../src/services/api/billingApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import { savePushToken } from "../../src/services/api/pushApi";
import { fetchChangePage } from "../../src/services/api/syncApi";
import { UNAVAILABLE_CATALOGUE_URL } from "../server/routes/catalogueRoutes";
import { describeBackends } from "./backends";
import { createFreeShop, createProShop } from "./shops";

// The development server's catalogue is a fake, which makes no request.
const CATALOGUE_URL = "https://parts.invalid";

describeBackends((getBackend) => {
  let http: HttpClient;

  function connectCatalogue(baseUrl = CATALOGUE_URL, apiKey = "valid-key") {
    return http.put("/catalogue", { baseUrl, apiKey });
  }

  function searchCatalogue(query: string) {
    return http.get("/catalogue/parts", { params: { query } });
  }

  async function pullShop() {
    return (await fetchChangePage(http, null)).changes.shops[0];
  }

  beforeEach(async () => {
    ({ http } = (await createProShop(getBackend())).admin);
  });

  test("syncs the Pro plan after a purchase", async () => {
    expect(await pullShop()).toMatchObject({ plan: "pro" });
  });

  test("returns the subscription of a purchase", async () => {
    expect(await fetchSubscription(http)).toEqual({
      store: "app_store",
      status: "active",
      expiresAt: expect.any(String),
      isAutoRenewing: true,
    });
  });

  test("returns no subscription for a new shop", async () => {
    const { admin } = await createFreeShop(getBackend());

    expect(await fetchSubscription(admin.http)).toBeNull();
  });

  test("accepts a push token", async () => {
    await expect(
      savePushToken(http, { platform: "ios", token: "a1b2c3" }),
    ).resolves.toBeUndefined();
  });

  test("refuses a wrong catalogue key", async () => {
    await expect(
      connectCatalogue(CATALOGUE_URL, "wrong"),
    ).rejects.toMatchObject({ code: "catalogue_key_invalid" });
  });

  test("refuses an unavailable catalogue", async () => {
    await expect(
      connectCatalogue(UNAVAILABLE_CATALOGUE_URL),
    ).rejects.toMatchObject({ code: "catalogue_unavailable" });
  });

  describe("with a connected catalogue", () => {
    beforeEach(() => connectCatalogue());

    test("syncs the catalogue's address", async () => {
      expect(await pullShop()).toMatchObject({ catalogueUrl: CATALOGUE_URL });
    });

    test("counts the catalogue's parts", async () => {
      const { data } = await http.get("/catalogue/status");

      expect(data.partCount).toBeGreaterThan(0);
    });

    test("finds parts by name, in any case", async () => {
      const { data } = await searchCatalogue("WIPER");

      expect(data).toMatchObject({
        parts: [{ partNo: "WI-0450" }, { partNo: "WI-0600" }],
        totalCount: 2,
      });
    });

    test("refuses a search after disconnecting", async () => {
      await http.delete("/catalogue");

      await expect(searchCatalogue("wiper")).rejects.toMatchObject({
        code: "catalogue_not_connected",
      });
    });
  });
});
