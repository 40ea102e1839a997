import { buildCustomer } from "../../../test/builders/customers";
import {
  buildInboundSms,
  buildOutboundSms,
  CUSTOMER_PHONE,
} from "../../../test/builders/smsMessages";
import { getTimestamp, MINUTE_MS } from "../../../test/clock";
import { createTestDevice } from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { ShopServices } from "../shopServices";
import { listSmsThreads } from "./inboxService";

const OTHER_PHONE = "+61491571266";

let services: ShopServices;

beforeEach(async () => {
  const records = {
    customers: [buildCustomer({ name: "Zoë Hart", phone: CUSTOMER_PHONE })],
    smsMessages: [
      buildInboundSms({ body: "Or 9?", createdAt: getTimestamp(-MINUTE_MS) }),
      buildInboundSms(),
      buildOutboundSms({ customerPhone: OTHER_PHONE }),
    ],
  };
  ({ services } = await createTestDevice(
    createShopServer({ records }),
    "front_desk",
  ));
});

test("messages group into one thread per phone number, latest first", async () => {
  expect(await listSmsThreads(services, "", 10)).toMatchObject([
    { customerName: "Zoë Hart", body: "Or 9?", unreadCount: 2 },
    { customerName: null, customerPhone: OTHER_PHONE, unreadCount: 0 },
  ]);
});

test.each(["zoe", "0491 570", "+61 491 570 156"])(
  "searching for %p finds the customer's thread",
  async (searchText) => {
    expect(await listSmsThreads(services, searchText, 10)).toMatchObject([
      { customerPhone: CUSTOMER_PHONE },
    ]);
  },
);

test("the limit counts threads, not messages", async () => {
  expect(await listSmsThreads(services, "", 2)).toMatchObject([
    { customerPhone: CUSTOMER_PHONE },
    { customerPhone: OTHER_PHONE },
  ]);
});
