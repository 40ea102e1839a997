/** The activity route that app tests rely on, checked on both servers. */
import { randomUUID } from "node:crypto";

import { fetchActivityPage } from "../../src/services/api/activityApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import { requestReopen } from "../../src/services/api/invoiceApi";
import { pushMutations } from "../../src/services/api/syncApi";
import { buildMutation } from "../builders/mutations";
import { describeBackends } from "./backends";
import { createPricedJob, invoiceJob } from "./jobs";
import { createFreeShop } from "./shops";

const PAGE_SIZE = 50;

/** The activity of `createPricedJob`. */
const JOB_ACTIONS = [
  "job.complete",
  "note.delete",
  "note.create",
  "labourEntry.stop",
  "labourEntry.start",
  "partLine.price",
  "partLine.create",
  "job.create",
];

describeBackends((getBackend) => {
  let http: HttpClient;
  let memberId: string;
  let jobId: string;

  function pushNotes(noteCount: number) {
    const mutations = Array.from({ length: noteCount }, () =>
      buildMutation({
        type: "note.create",
        recordId: randomUUID(),
        fields: { jobId, body: "Leaks" },
      }),
    );
    return pushMutations(http, mutations);
  }

  beforeEach(async () => {
    ({ http, memberId } = (await createFreeShop(getBackend())).admin);
    jobId = await createPricedJob(http);
  });

  test("lists the job's changes, newest first", async () => {
    const { entries } = await fetchActivityPage(http, jobId, null);

    expect(entries.map(({ action }) => action)).toEqual(JOB_ACTIONS);
  });

  test("keeps the actor and the values of a change", async () => {
    const { entries } = await fetchActivityPage(http, jobId, null);

    expect(
      entries.find(({ action }) => action === "partLine.price"),
    ).toMatchObject({
      actorId: memberId,
      details: { description: "Oil", qty: "4.5", unitPrice: "12.25" },
    });
  });

  test("names the invoice that was issued and reopened", async () => {
    await requestReopen(http, await invoiceJob(http));

    const { entries } = await fetchActivityPage(http, jobId, null);

    expect(entries.slice(0, 2)).toMatchObject([
      { action: "job.reopen", details: { invoiceNo: "INV-1" } },
      { action: "job.invoice", details: { invoiceNo: "INV-1" } },
    ]);
  });

  test("continues from the cursor of a full page", async () => {
    await pushNotes(PAGE_SIZE);
    const { nextCursor } = await fetchActivityPage(http, jobId, null);

    const lastPage = await fetchActivityPage(http, jobId, nextCursor);

    expect(lastPage).toMatchObject({
      entries: JOB_ACTIONS.map((action) => ({ action })),
      nextCursor: null,
    });
  });

  test("refuses an unknown cursor", async () => {
    await expect(
      fetchActivityPage(http, jobId, randomUUID()),
    ).rejects.toMatchObject({ code: "invalid_request" });
  });

  test("refuses an unknown job", async () => {
    await expect(
      fetchActivityPage(http, randomUUID(), null),
    ).rejects.toMatchObject({ code: "not_found" });
  });
});
