import type { PushToken } from "../../../src/types/push";
import type { Route } from "../http";

export const pushRoutes: Route[] = [
  {
    method: "PUT",
    path: "/push-token",
    handleRequest(server, request) {
      server.requireMember(request);
      const { token } = request.body as PushToken;
      server.sessionTokensByPushToken.set(token, request.sessionToken);
      return { status: 204 };
    },
  },
];
