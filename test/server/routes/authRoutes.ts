import { randomUUID } from "node:crypto";

import type { Schemas } from "../../../src/types/api";
import type { Route } from "../http";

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
    method: "DELETE",
    path: "/auth/session",
    handleRequest(server, { sessionToken }) {
      server.userIdsBySessionToken.delete(sessionToken);
      return { status: 204 };
    },
  },
];
