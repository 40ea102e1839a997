import type { Database } from "../../../src/services/database/schema";
import type { ScopedStore } from "../../../src/services/ScopedStore";
import { MutationQueue } from "../../../src/services/sync/MutationQueue";

/** After a launch, the rows shown as pending are exactly those that have queued mutations. */
export async function checkQueueIsVisible(
  database: Database,
  memberStore: ScopedStore,
): Promise<void> {
  const queue = await MutationQueue.load(memberStore.createScope("queue"));
  const copies = await database
    .selectFrom("serverCopies")
    .select("recordId")
    .execute();

  expect(new Set(copies.map(({ recordId }) => recordId))).toEqual(
    new Set(queue.listMutations().map(({ recordId }) => recordId)),
  );
}
