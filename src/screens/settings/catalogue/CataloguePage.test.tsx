import { screen } from "@testing-library/react-native";

import { buildFounder } from "../../../../test/builders/members";
import {
  getServerShop,
  renderSettingsPage,
} from "../../../../test/renderSettings";
import { REVOKED_CATALOGUE_URL } from "../../../../test/server/routes/catalogueRoutes";
import { fillField, pressButton } from "../../../../test/userActions";

const ROW_NAME = /Parts catalogue/;
const catalogueUrl = "https://parts.invalid";

async function submitConnection(
  address: string,
  apiKey: string,
): Promise<void> {
  await fillField("Address", address);
  await fillField("API key", apiKey);
  await pressButton("Connect");
}

test("connecting shows the number of parts", async () => {
  await renderSettingsPage(ROW_NAME);

  await submitConnection(catalogueUrl, "inv-key");

  expect(screen.getByText("2 parts ready to look up.")).toBeOnTheScreen();
});

test("an address without a scheme gets https", async () => {
  const app = await renderSettingsPage(ROW_NAME);

  await submitConnection("parts.invalid", "inv-key");

  expect(getServerShop(app)?.catalogueUrl).toBe(catalogueUrl);
});

test("an http address is refused", async () => {
  await renderSettingsPage(ROW_NAME);

  await submitConnection("http://parts.invalid", "inv-key");

  expect(screen.getByText(/Enter a secure address/)).toBeOnTheScreen();
});

test("a wrong key says so", async () => {
  await renderSettingsPage(ROW_NAME);

  await submitConnection(catalogueUrl, "wrong");

  expect(screen.getByText(/didn’t accept the API key/)).toBeOnTheScreen();
});

test("opening the page reports a revoked key", async () => {
  await renderSettingsPage(ROW_NAME, {
    shop: { catalogueUrl: REVOKED_CATALOGUE_URL },
  });

  expect(screen.getByText(/didn’t accept the API key/)).toBeOnTheScreen();
});

test("Test connection repeats the test", async () => {
  const { network } = await renderSettingsPage(ROW_NAME, {
    shop: { catalogueUrl },
  });
  network.isOffline = true;

  await pressButton("Test connection");

  expect(screen.getByText("The test failed")).toBeOnTheScreen();
});

test.each(["pro", "free"] as const)(
  "a %s shop can remove its catalogue",
  async (plan) => {
    await renderSettingsPage(ROW_NAME, { shop: { catalogueUrl, plan } });

    await pressButton("Remove catalogue");
    await pressButton("Remove");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue("");
  },
);

test("connecting again on the free plan opens the paywall", async () => {
  await renderSettingsPage(ROW_NAME, { shop: { catalogueUrl, plan: "free" } });
  await pressButton("Remove catalogue");
  await pressButton("Remove");

  await submitConnection(catalogueUrl, "inv-key");

  expect(screen.getByText("Look parts up from the job card")).toBeOnTheScreen();
});

test("a read-only admin is not offered removal", async () => {
  await renderSettingsPage(ROW_NAME, {
    shop: { catalogueUrl, plan: "free" },
    records: { members: [buildFounder()] },
  });

  expect(screen.getByText("Paused")).toBeOnTheScreen();
  expect(screen.queryByText("Remove catalogue")).not.toBeOnTheScreen();
});
