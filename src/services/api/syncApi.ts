import type { RawAxiosRequestHeaders } from "axios";

import type {
  BrokerCredentials,
  Mutation,
  MutationResult,
  PullResponse,
  Schemas,
} from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";
import type { HttpClient } from "./httpClient";

type PushResponse = Schemas["PushResponse"];

function isPushResponse(body: unknown): body is PushResponse {
  return typeof body === "object" && body !== null && "results" in body;
}

/** The server answers `not_a_member` if the user has since moved to another shop. */
function buildMemberHeaders(memberId?: string): RawAxiosRequestHeaders {
  return { "X-Member-ID": memberId };
}

export async function pushMutations(
  http: HttpClient,
  mutations: Mutation[],
  cursor: string | null = null,
  memberId?: string,
): Promise<MutationResult[]> {
  try {
    const { data } = await http.post<PushResponse>(
      "/sync/push",
      { mutations },
      { params: { since: cursor }, headers: buildMemberHeaders(memberId) },
    );
    return data.results;
  } catch (error) {
    // A 403 or 409 caused by one mutation still lists every result.
    if (
      error instanceof HttpRequestError &&
      isPushResponse(error.responseBody)
    ) {
      return error.responseBody.results;
    }
    throw error;
  }
}

export async function fetchChangePage(
  http: HttpClient,
  cursor: string | null,
  memberId?: string,
): Promise<PullResponse> {
  const { data } = await http.get<PullResponse>("/sync/pull", {
    params: { since: cursor },
    headers: buildMemberHeaders(memberId),
  });
  return data;
}

export async function requestBrokerCredentials(
  http: HttpClient,
): Promise<BrokerCredentials> {
  const { data } = await http.post<BrokerCredentials>(
    "/live-updates/credentials",
  );
  return data;
}
