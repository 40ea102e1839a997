import { Mutex } from "async-mutex";

import type { Adapters } from "../types/adapters";
import type { HttpClient } from "./api/httpClient";
import { openDatabase } from "./database/openDatabase";
import type { Database } from "./database/schema";
import { DraftStore } from "./DraftStore";
import { RecentChangeStore } from "./RecentChangeStore";
import { PhotoUploadQueue } from "./media/PhotoUploadQueue";
import type { ScopedStore } from "./ScopedStore";
import { createUserStore, getDatabaseName } from "./shopStorage";
import { LocalReplica } from "./sync/LocalReplica";
import { MutationQueue } from "./sync/MutationQueue";
import { PullCheckpoint } from "./sync/PullCheckpoint";
import { ServerClock } from "./sync/ServerClock";
import { SyncEngine } from "./sync/SyncEngine";

export interface MemberIdentity {
  userId: string;
  shopId: string;
  memberId: string;
}

/** What the service functions of a signed-in member work with. */
export interface ShopServices extends MemberIdentity {
  adapters: Adapters;
  http: HttpClient;
  store: ScopedStore;
  database: Database;
  drafts: DraftStore;
  clock: ServerClock;
  recentChanges: RecentChangeStore;
  replica: LocalReplica;
  syncEngine: SyncEngine;
  photoUploads: PhotoUploadQueue;
  /** Serialises timer starts, so that a double tap cannot create two timers. */
  timerMutex: Mutex;
}

/** Opens the member's local data. It makes no request until `syncEngine.start()`. */
export async function openShopServices(
  adapters: Adapters,
  http: HttpClient,
  identity: MemberIdentity,
): Promise<ShopServices> {
  const { device, sqlite } = adapters;
  const { userId, memberId } = identity;
  const store = createUserStore(adapters, userId).createScope(memberId);
  const [drafts, clock, queue] = await Promise.all([
    DraftStore.load(store.createScope("drafts")),
    ServerClock.load(store, device),
    MutationQueue.load(store.createScope("queue")),
  ]);
  const connection = await sqlite.openDatabase(getDatabaseName(memberId));
  const database = await openDatabase(connection, device.generateUuid);
  const replica = new LocalReplica({
    database,
    checkpoint: await PullCheckpoint.load(database, store),
    queue,
    clock,
    device,
    author: identity,
  });
  await replica.recoverQueue();
  const recentChanges = new RecentChangeStore(memberId);
  replica.pulledRecords.addListener(recentChanges.addPulledRecords);
  const syncEngine = new SyncEngine({ adapters, http, replica, queue, clock });
  return {
    ...identity,
    adapters,
    http,
    store,
    database,
    drafts,
    clock,
    recentChanges,
    replica,
    syncEngine,
    photoUploads: new PhotoUploadQueue({
      ...identity,
      adapters,
      http,
      database,
      replica,
      syncEngine,
    }),
    timerMutex: new Mutex(),
  };
}

export async function closeShopServices({
  syncEngine,
  photoUploads,
  database,
}: ShopServices): Promise<void> {
  syncEngine.stop();
  photoUploads.stop();
  await database.destroy();
}
