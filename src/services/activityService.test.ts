import { buildNoteActivity } from "../../test/builders/activity";
import { buildJobCard } from "../../test/builders/jobs";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import { refreshActivity } from "./activityService";
import type { ShopServices } from "./shopServices";

const { job, records } = buildJobCard();
const entries = buildNoteActivity(120);

let services: ShopServices;

beforeEach(async () => {
  const server = createShopServer({ records });
  server.activityByJobId.set(job.id, entries);
  ({ services } = await createTestDevice(server));
});

test("a refresh fetches only the pages that minEntryCount needs", async () => {
  const page = await refreshActivity(services, job.id, 51);

  expect(page.entries).toEqual(entries.slice(0, 100));
});

test("a refresh keeps the pages that were loaded before", async () => {
  await refreshActivity(services, job.id, 120);

  const page = await refreshActivity(services, job.id, 5);

  expect(page.entries).toHaveLength(120);
});
