import { buildActivityEntry } from "../../test/builders/activity";
import { MEMBERS } from "../../test/builders/members";
import { describeActivity } from "./describeActivity";

const formatters = {
  formatMoney: (amount: string) => `$${amount}`,
  formatNumber: String,
};

test.each([
  ["partLine.create", { qty: "2", description: "Rotor" }, "Added 2× Rotor"],
  [
    "partLine.price",
    { unitPrice: "0", description: "Rotor" },
    "Priced Rotor at $0",
  ],
  ["partLine.price", { description: "Rotor" }, "Removed the price of Rotor"],
  [
    "job.assign",
    { assignedMemberId: MEMBERS.mechanic.id },
    "Assigned the job to Mick",
  ],
  ["job.reopen", { invoiceNo: "INV-7" }, "Reopened invoice INV-7"],
  ["labourEntry.stop", { minutes: 65 }, "Stopped a timer after 1 h 5 min"],
  ["unknown.action", {}, "Changed the job card"],
])(
  "describes %s from its details (case %#)",
  (action, details, expectedText) => {
    const entry = buildActivityEntry(action, details);

    expect(describeActivity(entry, [MEMBERS.mechanic], formatters)).toBe(
      expectedText,
    );
  },
);
