import { buildJobCard } from "../../../test/builders/jobs";
import { buildShop } from "../../../test/builders/shops";
import { flushSync } from "../../../test/clock";
import { createTestDevice } from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { MutationInput, Role } from "../../types/api";

const { job, records } = buildJobCard();
const JOB_UPDATE: MutationInput = {
  type: "job.update",
  recordId: job.id,
  fields: { description: "Edited" },
};

async function enqueueInFreeShop(
  role: Role,
  input: MutationInput,
): Promise<void> {
  const server = createShopServer({ shop: { plan: "free" }, records });
  const { network, services } = await createTestDevice(server, role);
  network.isOffline = true;
  await services.replica.enqueueMutations(input);
}

test("rejects a read-only member's change", async () => {
  await expect(enqueueInFreeShop("mechanic", JOB_UPDATE)).rejects.toMatchObject(
    { code: "member_read_only" },
  );
});

test("rejects a change after a downgrade that follows an accepted change", async () => {
  const server = createShopServer({ records });
  const { services } = await createTestDevice(server, "mechanic");
  await services.replica.enqueueMutations(JOB_UPDATE);

  server.records.saveRecord("shops", buildShop({ plan: "free" }));
  await flushSync();

  await expect(
    services.replica.enqueueMutations(JOB_UPDATE),
  ).rejects.toMatchObject({ code: "member_read_only" });
});

test("accepts the operator's change", async () => {
  await expect(enqueueInFreeShop("admin", JOB_UPDATE)).resolves.toBeUndefined();
});

test("accepts a read-only member's timer stop", async () => {
  const timerStop: MutationInput = {
    type: "labourEntry.stop",
    recordId: "timer",
    fields: { endedAt: new Date().toISOString() },
  };

  await expect(
    enqueueInFreeShop("mechanic", timerStop),
  ).resolves.toBeUndefined();
});
