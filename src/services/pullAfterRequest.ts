import { hasFailureCode } from "../types/HttpRequestError";
import { logUnexpectedError } from "./logUnexpectedError";
import type { ShopServices } from "./shopServices";

/** Awaits `request`, then pulls its effect or the change that caused its refusal. */
export async function pullAfterRequest(
  { syncEngine }: ShopServices,
  request: Promise<unknown>,
): Promise<void> {
  // A failed pull retries by itself, and must not hide the request's outcome.
  const pullChanges = () => syncEngine.syncNow().catch(logUnexpectedError);
  try {
    await request;
  } catch (error) {
    if (!hasFailureCode(error, "unreachable")) await pullChanges();
    throw error;
  }
  await pullChanges();
}
