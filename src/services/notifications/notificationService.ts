import { findJobDetails } from "../jobService";
import type { ShopServices } from "../shopServices";

const PROMPT_DISMISSED_KEY = "isNotificationPromptDismissed";

/** A notification can arrive before its job. Rejects if the pull is needed and fails. */
export async function pullJobIfMissing(
  services: ShopServices,
  jobId: string,
): Promise<void> {
  const details = await findJobDetails(services, jobId);
  if (!details) await services.syncEngine.syncNow();
}

export async function isPromptDismissed({
  store,
}: ShopServices): Promise<boolean> {
  return (await store.getValue<boolean>(PROMPT_DISMISSED_KEY)) ?? false;
}

export function savePromptDismissal({ store }: ShopServices): Promise<void> {
  return store.setValue(PROMPT_DISMISSED_KEY, true);
}
