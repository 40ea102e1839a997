import type { Schemas } from "../../../src/types/api";
import { buildMember } from "../../builders/members";
import { buildShop } from "../../builders/shops";
import { ApiError, type Route } from "../http";

export const shopRoutes: Route[] = [
  {
    method: "POST",
    path: "/shops",
    handleRequest(server, request) {
      const userId = server.requireUserId(request);
      if (server.getAccount(userId).membership)
        throw new ApiError(409, "already_a_member");
      const { adminName, ...fields } =
        request.body as Schemas["CreateShopRequest"];
      server.records.saveRecords({
        shops: [buildShop({ ...fields, plan: "free" })],
        members: [buildMember({ userId, name: adminName, role: "admin" })],
      });
      return { status: 201, body: server.getAccount(userId) };
    },
  },
];
