import { buildPartLine } from "../../test/builders/jobLines";
import { buildJobCard } from "../../test/builders/jobs";
import { MEMBERS } from "../../test/builders/members";
import { flushSync } from "../../test/clock";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import type { Role } from "../types/api";
import { RECENT_CHANGE_DURATION_MS } from "./RecentChangeStore";

const line = buildPartLine(buildJobCard().job, {
  updatedBy: MEMBERS.mechanic.id,
});

async function receiveLine(role: Role) {
  const server = createShopServer();
  const { services } = await createTestDevice(server, role);
  server.records.saveRecord("partLines", line);
  await flushSync();
  return { server, recentChanges: services.recentChanges };
}

test("a colleague's change is recent when it arrives", async () => {
  const { recentChanges } = await receiveLine("front_desk");

  expect(recentChanges.getChange(line.id)?.authorId).toBe(MEMBERS.mechanic.id);
});

test("the member's own change is ignored", async () => {
  const { recentChanges } = await receiveLine("mechanic");

  expect(recentChanges.getChange(line.id)).toBeUndefined();
});

test("the initial sync is ignored", async () => {
  const server = createShopServer({ records: { partLines: [line] } });

  const { services } = await createTestDevice(server, "front_desk");

  expect(services.recentChanges.getChange(line.id)).toBeUndefined();
});

test("a change expires", async () => {
  const { recentChanges } = await receiveLine("front_desk");

  await jest.advanceTimersByTimeAsync(RECENT_CHANGE_DURATION_MS);

  expect(recentChanges.getChange(line.id)).toBeUndefined();
});

test("a second change restarts the timeout", async () => {
  const { server, recentChanges } = await receiveLine("front_desk");
  await jest.advanceTimersByTimeAsync(RECENT_CHANGE_DURATION_MS - 1000);

  server.records.saveRecord("partLines", { ...line, qty: "2" });
  await jest.advanceTimersByTimeAsync(2000);

  expect(recentChanges.getChange(line.id)).toBeDefined();
});
