/** A user without a shop has no member scope, so their drafts have a scope of their own. */
import type { Adapters } from "../types/adapters";
import { DraftStore } from "./DraftStore";
import { ScopedStore } from "./ScopedStore";

function createOnboardingStore(
  { keyValueStore }: Adapters,
  userId: string,
): ScopedStore {
  return new ScopedStore(
    keyValueStore,
    `hoistbook/onboardingDrafts/${userId}/`,
  );
}

export function loadOnboardingDrafts(
  adapters: Adapters,
  userId: string,
): Promise<DraftStore> {
  return DraftStore.load(createOnboardingStore(adapters, userId));
}

export async function deleteOnboardingDrafts(
  adapters: Adapters,
  userId: string,
): Promise<void> {
  const store = createOnboardingStore(adapters, userId);
  await store.removeKeys(await store.listKeys());
}
