import { isMemberReadOnly } from "../../domain/planLimits";
import type { MutationInput } from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";
import type { Database, DatabaseSchema } from "../database/schema";

/** Rejects a read-only member's change before it is queued, as the server would. */
export class WriteAccessGuard {
  /** Spares a Pro shop's writes a query. */
  private isKnownProShop = false;

  constructor(
    private readonly database: Database,
    private readonly memberId: string,
  ) {}

  readonly handleTableChanges = (
    tableNames: readonly (keyof DatabaseSchema)[],
  ): void => {
    if (tableNames.includes("shops")) this.isKnownProShop = false;
  };

  async requireWriteAccess(inputs: readonly MutationInput[]): Promise<void> {
    const { database, memberId } = this;
    if (this.isKnownProShop) return;
    if (inputs.every(({ type }) => type === "labourEntry.stop")) return;
    const shop = await database
      .selectFrom("shops")
      .select("plan")
      .executeTakeFirst();
    this.isKnownProShop = shop?.plan === "pro";
    if (shop?.plan !== "free") return;
    const members = await database.selectFrom("members").selectAll().execute();
    if (isMemberReadOnly(shop, members, memberId)) {
      throw new HttpRequestError(
        "member_read_only",
        `memberId=${memberId} is not the operator of this free shop`,
      );
    }
  }
}
