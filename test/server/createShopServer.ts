import type { Shop } from "../../src/types/api";
import { MEMBERS } from "../builders/members";
import { buildShop } from "../builders/shops";
import { FakeServer } from "./FakeServer";
import type { RecordsByTable } from "./RecordStore";

export interface ShopOptions {
  shop?: Partial<Shop>;
  records?: RecordsByTable;
}

/** Creates a server that holds a Pro shop, a member for each role, and `records`. */
export function createShopServer({
  shop,
  records = {},
}: ShopOptions = {}): FakeServer {
  const server = new FakeServer();
  server.records.saveRecords({
    shops: [buildShop(shop)],
    members: Object.values(MEMBERS),
  });
  server.records.saveRecords(records);
  return server;
}
