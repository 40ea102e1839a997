import { randomUUID } from "node:crypto";

import type { Schemas } from "../../../src/types/api";
import { ApiError, type Route } from "../http";

export const authRoutes: Route[] = [
  {
    method: "POST",
    path: "/auth/nonce",
    handleRequest: () => ({ status: 200, body: { nonce: randomUUID() } }),
  },
  {
    method: "POST",
    path: "/auth/apple",
    handleRequest(server, { body }) {
      // FakeAppleSignIn sends the user id as the identity token.
      const { identityToken } = body as Schemas["AppleSignInRequest"];
      return { status: 200, body: server.createSession(identityToken) };
    },
  },
  {
    method: "GET",
    path: "/auth/account",
    handleRequest: (server, request) => ({
      status: 200,
      body: server.getAccount(server.requireUserId(request)),
    }),
  },
  {
    method: "POST",
    path: "/auth/account/deletion",
    handleRequest(server, request) {
      const { shopName } = request.body as Schemas["AccountDeletionRequest"];
      const [shop] = server.records.listRecords("shops");
      if (shopName && shopName !== shop?.name)
        throw new ApiError(409, "shop_name_mismatch");
      server.deletedUserIds.add(server.requireUserId(request));
      return { status: 200, body: { needsManualAppleRevocation: true } };
    },
  },
  {
    method: "DELETE",
    path: "/auth/session",
    handleRequest(server, { sessionToken }) {
      server.userIdsBySessionToken.delete(sessionToken);
      return { status: 204 };
    },
  },
];
