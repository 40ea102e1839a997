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

// A literal, so that SQLite can use the partial index `unreadSmsMessages`.
const IS_UNREAD = sql<boolean>`read = 0`;

function selectLatestMessages(database: Database, searchText: string) {
  // SQLite takes `id` from the row that has the maximum.
  const query = database
    .selectFrom("smsMessages")
    .select(({ fn }) => [
      "id",
      "customerPhone",
      fn.max("createdAt").as("latestAt"),
    ])
    .groupBy("customerPhone");
  const name = normaliseSearchText(searchText);
  if (!name) return query;

  const phonesByName = database
    .selectFrom("customers")
    .select("phone")
    .where(matchSubstring("searchText", name));
  // E.164 has neither separators nor a trunk prefix.
  const digits = name.replace(/[\s()-]/g, "").replace(/^0+/, "");
  return query.having((builder) =>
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
  const latestMessages = selectLatestMessages(database, searchText)
    .orderBy("latestAt", "desc")
    .limit(limit);
  return database
    .selectFrom(latestMessages.as("latest"))
    .innerJoin("smsMessages as message", "message.id", "latest.id")
    .selectAll("message")
    .select(({ selectFrom }) => [
      selectFrom("customers")
        .select("name")
        .whereRef("phone", "=", "latest.customerPhone")
        .orderBy("customers.createdAt", "desc")
        .limit(1)
        .as("customerName"),
      sql<number>`(SELECT count(*) FROM smsMessages
        WHERE customerPhone = latest.customerPhone AND ${IS_UNREAD})`.as(
        "unreadCount",
      ),
    ])
    .orderBy("latestAt", "desc")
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
