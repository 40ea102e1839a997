import type { ActivityPage } from "../../../src/types/api";
import { ApiError, type Route } from "../http";

const PAGE_SIZE = 50;

export const activityRoutes: Route[] = [
  {
    method: "GET",
    path: "/jobs/:jobId/activity",
    handleRequest(server, request, [jobId = ""]) {
      server.requireMember(request);
      server.records.requireRecord("jobs", jobId);
      const { before } = request.query;
      const allEntries = server.activityByJobId.get(jobId) ?? [];
      const startIndex = allEntries.findIndex(({ id }) => id === before) + 1;
      if (before && startIndex === 0)
        throw new ApiError(422, "invalid_request");
      const entries = allEntries.slice(startIndex, startIndex + PAGE_SIZE);
      const lastEntry = entries.at(-1);
      const hasNextPage = lastEntry && lastEntry !== allEntries.at(-1);
      const body: ActivityPage = {
        entries,
        nextCursor: hasNextPage ? lastEntry.id : null,
      };
      return { status: 200, body };
    },
  },
];
