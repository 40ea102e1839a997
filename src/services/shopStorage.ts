/** Each membership, a pair of user and shop, has its own database and key-value scope. */
import type { Adapters } from "../types/adapters";
import { deleteMemberMedia } from "./media/mediaPaths";
import { ScopedStore } from "./ScopedStore";

export function getDatabaseName(memberId: string): string {
  return `${memberId}.db`;
}

export function createUserStore(
  { keyValueStore }: Adapters,
  userId: string,
): ScopedStore {
  return new ScopedStore(keyValueStore, `hoistbook/${userId}/`);
}

/** Deletes the data of every shop that the user no longer belongs to. */
export async function deleteFormerShopData(
  adapters: Adapters,
  userId: string,
  currentMemberId: string | undefined,
): Promise<void> {
  const userStore = createUserStore(adapters, userId);
  const keys = await userStore.listKeys();
  const memberIds = new Set(keys.map((key) => key.slice(0, key.indexOf("/"))));
  for (const memberId of memberIds) {
    if (memberId === currentMemberId) continue;
    const memberStore = userStore.createScope(memberId);
    await adapters.sqlite.deleteDatabase(getDatabaseName(memberId));
    await deleteMemberMedia(adapters.fileStore, memberId);
    await memberStore.removeKeys(await memberStore.listKeys());
  }
}
