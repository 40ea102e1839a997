import { isMemberReadOnly } from "../../domain/planLimits";
import type { MutationInput } from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";
import type { Database } from "../database/schema";

/** Rejects a read-only member's change before it is queued, as the server would. */
export async function requireWriteAccess(
  database: Database,
  memberId: string,
  inputs: readonly MutationInput[],
): Promise<void> {
  if (inputs.every(({ type }) => type === "labourEntry.stop")) return;
  const shop = await database
    .selectFrom("shops")
    .select("plan")
    .executeTakeFirst();
  if (shop?.plan !== "free") return;
  const members = await database.selectFrom("members").selectAll().execute();
  if (isMemberReadOnly(shop, members, memberId)) {
    throw new HttpRequestError(
      "member_read_only",
      `memberId=${memberId} is not the operator of this free shop`,
    );
  }
}
