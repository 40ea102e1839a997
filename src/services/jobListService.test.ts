import { buildInvoice } from "../../test/builders/invoices";
import { buildJobCard } from "../../test/builders/jobs";
import { getTimestamp } from "../../test/clock";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import { countJobsByStatus } from "./jobListService";

test.each([
  ["INV-1042", 1],
  ["inv 1042", 1],
  ["1042", 1],
  [" #1042 ", 1],
  ["1", 0],
  ["XY1042", 0],
  ["1043", 0],
  ["inv", 0],
])(
  "a search for %s finds %d reopened jobs",
  async (searchText, expectedCount) => {
    const { job, records } = buildJobCard();
    const invoices = [
      buildInvoice({
        jobId: job.id,
        invoiceNo: "INV-1042",
        sequenceNo: 1042,
        supersededAt: getTimestamp(),
      }),
    ];
    const { services } = await createTestDevice(
      createShopServer({ records: { ...records, invoices } }),
    );

    const counts = await countJobsByStatus(services, {
      searchText,
      assignedMemberId: null,
    });

    expect(counts.open).toBe(expectedCount);
  },
);

test.each([
  ["d", "Dana Whitfield", 1],
  ["Wh", "Dana Whitfield", 1],
  ["a", "Dana Whitfield", 0],
  ["field", "Dana Whitfield", 1],
  ["太郎", "山田太郎", 1],
])(
  "a search for %s among the jobs of %s finds %d",
  async (searchText, name, expectedCount) => {
    const { records } = buildJobCard({
      customer: { name },
      vehicle: { registration: "KTR482" },
    });
    const { services } = await createTestDevice(createShopServer({ records }));

    const counts = await countJobsByStatus(services, {
      searchText,
      assignedMemberId: null,
    });

    expect(counts.open).toBe(expectedCount);
  },
);
