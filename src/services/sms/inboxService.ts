import { normaliseSearchText } from "../../domain/searchText";
import type { SmsMessage } from "../../types/api";
import { matchSubstring } from "../database/expressions";
import { sql } from "../database/kysely";
import type { Database } from "../database/schema";
import type { ShopServices } from "../shopServices";

/** A thread's latest message. */
export interface SmsThreadSummary extends SmsMessage {
  customerName: string | null;
  unreadCount: number;
}

const PARTIAL_PHONE_PATTERN = /^\+?\d*$/;
// A literal, so that SQLite can use the partial index `unreadSmsMessages`.
const IS_UNREAD = sql<boolean>`read = 0`;

/** Walks the index `smsMessagesByTime`, so that a limit ends the scan early. */
function selectLatestMessages(database: Database) {
  return database
    .selectFrom("smsMessages as message")
    .where("message.id", "=", ({ selectFrom }) =>
      selectFrom("smsMessages as latest")
        .select("latest.id")
        .whereRef("latest.customerPhone", "=", "message.customerPhone")
        .orderBy("latest.createdAt", "desc")
        .orderBy("latest.id", "desc")
        .limit(1),
    )
    .orderBy("message.createdAt", "desc")
    .orderBy("message.id", "desc");
}

function selectMatchingMessages(database: Database, searchText: string) {
  const query = selectLatestMessages(database);
  const name = normaliseSearchText(searchText);
  if (!name) return query;

  const phonesByName = database
    .selectFrom("customers")
    .select("phone")
    .where(matchSubstring("searchText", name));
  // E.164 has neither separators nor a trunk prefix.
  const digits = name.replace(/[\s()-]/g, "").replace(/^0+/, "");
  if (!PARTIAL_PHONE_PATTERN.test(digits))
    return query.where("customerPhone", "in", phonesByName);
  return query.where((builder) =>
    builder.or([
      builder("customerPhone", "in", phonesByName),
      matchSubstring("customerPhone", digits),
    ]),
  );
}

/** Lists the threads whose customer or number matches `searchText`, latest first. */
export function listSmsThreads(
  { database }: ShopServices,
  searchText: string,
  limit: number,
): Promise<SmsThreadSummary[]> {
  return selectMatchingMessages(database, searchText)
    .selectAll("message")
    .select(({ selectFrom }) => [
      selectFrom("customers")
        .select("name")
        .whereRef("phone", "=", "message.customerPhone")
        .orderBy("customers.createdAt", "desc")
        .limit(1)
        .as("customerName"),
      sql<number>`(SELECT count(*) FROM smsMessages
        WHERE customerPhone = message.customerPhone AND ${IS_UNREAD})`.as(
        "unreadCount",
      ),
    ])
    .limit(limit)
    .execute();
}

export async function countUnreadMessages({
  database,
}: ShopServices): Promise<number> {
  const { unreadCount } = await database
    .selectFrom("smsMessages")
    .select(({ fn }) => fn.countAll<number>().as("unreadCount"))
    .where(IS_UNREAD)
    .executeTakeFirstOrThrow();
  return unreadCount;
}
