import { screen } from "@testing-library/react-native";

import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { buildCustomer } from "../../../test/builders/customers";
import {
  buildInboundSms,
  buildOutboundSms,
  buildSentReminder,
  CUSTOMER_PHONE,
} from "../../../test/builders/smsMessages";
import { getTimestamp } from "../../../test/clock";
import {
  renderApp,
  type RenderAppOptions,
  type TestApp,
} from "../../../test/renderApp";
import type { RecordsByTable } from "../../../test/server/RecordStore";
import { fillField, pressButton, pressTab } from "../../../test/userActions";
import { deriveOccurrenceId } from "../../domain/bookingIds";

const DOWNGRADED_SHOP = { plan: "free", smsAddon: true } as const;

const customer = buildCustomer({ name: "Ines Moreau", phone: CUSTOMER_PHONE });
const series = buildBooking({
  customerId: customer.id,
  recurrenceRule: WEEKLY_RULE,
});

async function renderThread(
  records: RecordsByTable = {},
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const app = await renderApp({
    role: "front_desk",
    shop: { smsAddon: true },
    records: {
      customers: [customer],
      smsMessages: [buildInboundSms()],
      ...records,
    },
    ...options,
  });
  await pressTab(/Inbox/);
  await pressButton(/Ines Moreau/);
  return app;
}

async function submitReply(body: string): Promise<void> {
  await fillField("Reply by text", body);
  await pressButton("Send");
}

test("a reply marks the thread read on the server", async () => {
  const { server } = await renderThread();

  await submitReply(" See you at 8 ");

  expect(server.records.listRecords("smsMessages")).toMatchObject([
    { direction: "out", body: "See you at 8" },
    { direction: "in", read: true },
  ]);
});

test("sending clears the reply field", async () => {
  await renderThread();

  await submitReply("See you at 8");

  expect(screen.getByLabelText("Reply by text")).toHaveDisplayValue("");
});

test("Mark read sends no message", async () => {
  const { server } = await renderThread();

  await pressButton("Mark read");

  expect(server.records.listRecords("smsMessages")).toMatchObject([
    { read: true },
  ]);
});

test("an offline reply is shown as queued", async () => {
  const { network } = await renderThread();
  network.isOffline = true;

  await submitReply("See you at 8");

  expect(screen.getByText(/· Queued/)).toBeOnTheScreen();
});

test("a reply over the length limit is refused", async () => {
  const { server } = await renderThread();

  await submitReply("x".repeat(1001));

  expect(screen.getByRole("alert")).toHaveTextContent(/1000 characters/);
  expect(server.records.listRecords("smsMessages")).toHaveLength(1);
});

test("an unsent reply is restored when the thread reopens", async () => {
  await renderThread();
  await fillField("Reply by text", "See you");

  await pressButton("Back");
  await pressButton(/Ines Moreau/);

  expect(screen.getByLabelText("Reply by text")).toHaveDisplayValue("See you");
});

test("Retry queues a failed message", async () => {
  const { server } = await renderThread({
    smsMessages: [
      buildOutboundSms({ status: "failed", failureReason: "rejected" }),
    ],
  });

  await pressButton("Retry");

  expect(server.records.listRecords("smsMessages")).toMatchObject([
    { status: "queued" },
  ]);
});

test("an opt-out replaces the reply field", async () => {
  await renderThread({
    smsMessages: [buildInboundSms({ consentChange: "opt_out" })],
  });

  expect(screen.getByText("Opted out of texts")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Reply by text")).toBeNull();
});

test("a later opt-in restores the reply field", async () => {
  await renderThread({
    smsMessages: [
      buildInboundSms({ consentChange: "opt_in", sentAt: getTimestamp() }),
      buildInboundSms({ consentChange: "opt_out" }),
    ],
  });

  expect(screen.getByLabelText("Reply by text")).toBeOnTheScreen();
});

test("a read-only member gets an explanation instead of the reply field", async () => {
  await renderThread({}, { shop: DOWNGRADED_SHOP });

  expect(screen.getByText("View only on the free plan")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Reply by text")).toBeNull();
});

test("a read-only member has no Mark read button", async () => {
  await renderThread({}, { shop: DOWNGRADED_SHOP });

  expect(screen.queryByText("Mark read")).toBeNull();
});

test("the operator of a downgraded shop keeps the Mark read button", async () => {
  await renderThread({}, { shop: DOWNGRADED_SHOP, role: "admin" });

  expect(screen.getByText("Mark read")).toBeOnTheScreen();
});

test("Try again loads a thread after a failed query", async () => {
  const { adapters } = await renderApp({
    shop: { smsAddon: true },
    records: { customers: [customer], smsMessages: [buildInboundSms()] },
  });
  await pressTab(/Inbox/);
  adapters.sqlite.failurePattern = /smsMessages/;
  await pressButton(/Ines Moreau/);
  adapters.sqlite.failurePattern = null;

  await pressButton("Try again");

  expect(screen.getByLabelText("Reply by text")).toBeOnTheScreen();
});

test.each([
  { remindedDate: "2026-03-17", expectedText: "Reminded" },
  { remindedDate: "2026-03-10", expectedText: "Not reminded yet" },
])(
  "the occurrence of 2026-03-17 shows $expectedText after the reminder for $remindedDate",
  async ({ remindedDate, expectedText }) => {
    const reminder = buildSentReminder(
      deriveOccurrenceId(series.id, remindedDate),
    );
    await renderThread({ bookings: [series], bookingReminders: [reminder] });

    await pressButton(/Fleet check/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
