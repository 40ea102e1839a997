import type { Customer, MutationInput, SmsMessage } from "../../types/api";
import {
  selectIsPending,
  type WithPendingState,
} from "../database/expressions";
import type { ShopServices } from "../shopServices";

export interface SmsThread {
  customerPhone: string;
  /** Everyone saved with this number, newest first. */
  customers: Customer[];
  /** Newest first. */
  messages: WithPendingState<SmsMessage>[];
  isOptedOut: boolean;
}

export async function isOptedOut(
  { database }: ShopServices,
  customerPhone: string,
): Promise<boolean> {
  const latestChange = await database
    .selectFrom("smsMessages")
    .select("consentChange")
    .where("customerPhone", "=", customerPhone)
    .where("consentChange", "is not", null)
    .orderBy("sentAt", "desc")
    .orderBy("createdAt", "desc")
    .executeTakeFirst();
  return latestChange?.consentChange === "opt_out";
}

export async function loadSmsThread(
  services: ShopServices,
  customerPhone: string,
): Promise<SmsThread> {
  const customers = await services.database
    .selectFrom("customers")
    .selectAll()
    .where("phone", "=", customerPhone)
    .orderBy("createdAt", "desc")
    .execute();
  const messages = await services.database
    .selectFrom("smsMessages")
    .selectAll()
    .select(selectIsPending("smsMessages.id"))
    .where("customerPhone", "=", customerPhone)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .execute();
  return {
    customerPhone,
    customers,
    messages,
    isOptedOut: await isOptedOut(services, customerPhone),
  };
}

/** Names each message, so that one which this device has not pulled stays unread. */
function buildMarkReadMutations({ messages }: SmsThread): MutationInput[] {
  return messages
    .filter(({ read }) => !read)
    .map(({ id }) => ({ type: "smsMessage.markRead", recordId: id }));
}

export function markThreadRead(
  { replica }: ShopServices,
  thread: SmsThread,
): Promise<void> {
  return replica.enqueueMutations(...buildMarkReadMutations(thread));
}

export function sendReply(
  { replica, adapters }: ShopServices,
  thread: SmsThread,
  body: string,
): Promise<void> {
  return replica.enqueueMutations(
    {
      type: "smsMessage.create",
      recordId: adapters.device.generateUuid(),
      fields: { customerPhone: thread.customerPhone, body },
    },
    ...buildMarkReadMutations(thread),
  );
}

export function retryMessage(
  { replica }: ShopServices,
  recordId: string,
): Promise<void> {
  return replica.enqueueMutations({ type: "smsMessage.retry", recordId });
}
