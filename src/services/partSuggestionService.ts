import type { RawBuilder } from "kysely";

import type { PartLine } from "../types/api";
import { sql } from "./database/kysely";
import { listPartLines } from "./partLineService";
import type { ShopServices } from "./shopServices";

// The longest valid description. Longer text could exceed SQLite's expression depth.
const MAX_SEARCH_TEXT_LENGTH = 200;

/** Lines with the same description and part number, ignoring case, are one part. */
export type Part = Pick<PartLine, "description" | "partNo">;

export type PartSuggestion = Part &
  (
    | { source: "vehicle"; qty: string; lastUsedAt: string }
    | { source: "shop"; useCount: number }
  );

export interface PartSearch {
  jobId: string;
  searchText: string;
  limit: number;
}

export function getPartKey({ description, partNo }: Part): string {
  return `${description}\n${partNo ?? ""}`.toLowerCase();
}

/** `LIKE` ignores case only in ASCII, so other words are tried in each usual case. */
function listCaseVariants(word: string): string[] {
  if (/^[ -~]*$/.test(word)) return [word];
  const lowercase = word.toLowerCase();
  const capitalised = lowercase.charAt(0).toUpperCase() + lowercase.slice(1);
  return [...new Set([word, lowercase, capitalised, word.toUpperCase()])];
}

/** `%` and `_` in `text` match only themselves. */
function matchIgnoringCase(column: string, text: string): RawBuilder<boolean> {
  const pattern = `%${text.replace(/[!%_]/g, "!$&")}%`;
  return sql`${sql.ref(column)} LIKE ${pattern} ESCAPE '!'`;
}

function matchWord(word: string): RawBuilder<boolean> {
  const matches = [
    ...listCaseVariants(word).map((variant) =>
      matchIgnoringCase("description", variant),
    ),
    matchIgnoringCase("partNo", word),
  ];
  return sql`(${sql.join(matches, sql` OR `)})`;
}

function matchEveryWord(text: string): RawBuilder<boolean> {
  const words = text.match(/\S+/g);
  if (!words) return sql`true`;
  const matches = words.map(matchWord);
  return sql`${sql.join(matches, sql` AND `)}`;
}

function listVehicleParts(
  { database }: ShopServices,
  { jobId, searchText, limit }: PartSearch,
): Promise<PartSuggestion[]> {
  const registration = database
    .selectFrom("jobs")
    .innerJoin("vehicles", "vehicles.id", "jobs.vehicleId")
    .select("registration")
    .where("jobs.id", "=", jobId);
  const otherJobIds = database
    .selectFrom("vehicles")
    .innerJoin("jobs", "jobs.vehicleId", "vehicles.id")
    .select("jobs.id")
    .where("registration", "=", registration)
    .where("jobs.id", "!=", jobId)
    .where("jobs.deletedAt", "is", null);
  return (
    database
      .selectFrom("partLines")
      .select(["description", "partNo", "qty"])
      .select(sql.lit("vehicle" as const).as("source"))
      // With max(), SQLite takes a group's other columns from the row that has the maximum.
      .select(({ fn }) => fn.max("createdAt").as("lastUsedAt"))
      .where("jobId", "in", otherJobIds)
      .where("deletedAt", "is", null)
      .where(matchEveryWord(searchText))
      .groupBy([sql`lower(description)`, sql`lower(partNo)`])
      .orderBy("lastUsedAt", "desc")
      .limit(limit)
      .execute()
  );
}

function listShopParts(
  { database }: ShopServices,
  { searchText, limit }: PartSearch,
): Promise<PartSuggestion[]> {
  return database
    .selectFrom("partUsage")
    .select(["description", "useCount"])
    .select(sql<string | null>`nullif(partNo, '')`.as("partNo"))
    .select(sql.lit("shop" as const).as("source"))
    .where(matchEveryWord(searchText))
    .where("useCount", ">", 0)
    .orderBy("useCount", "desc")
    .limit(limit)
    .execute();
}

/**
 * Lists parts from other jobs with this job's registration, newest first, then the
 * shop's most used. While `searchText` is blank it omits parts that the job already has.
 */
export async function listPartSuggestions(
  services: ShopServices,
  { jobId, searchText, limit }: PartSearch,
): Promise<PartSuggestion[]> {
  if (searchText.length > MAX_SEARCH_TEXT_LENGTH) return [];
  const omittedLines =
    searchText.trim() === "" ? await listPartLines(services, jobId) : [];
  const search = { jobId, searchText, limit: limit + omittedLines.length };
  const candidates = [
    ...(await listVehicleParts(services, search)),
    ...(await listShopParts(services, search)),
  ];

  const usedKeys = new Set(omittedLines.map(getPartKey));
  const suggestions: PartSuggestion[] = [];
  for (const candidate of candidates) {
    const key = getPartKey(candidate);
    if (!usedKeys.has(key)) suggestions.push(candidate);
    usedKeys.add(key);
  }
  return suggestions.slice(0, limit);
}

/** Finds the price of the part's newest priced line. A null `partNo` matches any. */
export async function findLastPrice(
  { database }: ShopServices,
  { description, partNo }: Part,
): Promise<string | null> {
  const line = await database
    .selectFrom("partLines")
    .select("unitPrice")
    .where(sql`description COLLATE NOCASE`, "=", description)
    .$if(partNo !== null, (query) =>
      query.where(sql`partNo COLLATE NOCASE`, "=", partNo),
    )
    .where("unitPrice", "is not", null)
    .where("deletedAt", "is", null)
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return line?.unitPrice ?? null;
}
