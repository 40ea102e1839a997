import type { BrokerCredentials } from "../../../src/types/api";
import type { Route } from "../http";

export const liveUpdateRoutes: Route[] = [
  {
    method: "POST",
    path: "/live-updates/credentials",
    handleRequest(server, request) {
      const { id, shopId } = server.requireMember(request);
      const body: BrokerCredentials = {
        url: "ws://broker.invalid",
        username: id,
        password: "unused",
        topics: [`shop/${shopId}/jobs`, `shop/${shopId}/changes`],
      };
      return { status: 200, body };
    },
  },
];
