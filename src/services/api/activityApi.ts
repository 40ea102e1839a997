import type { ActivityPage } from "../../types/api";
import type { HttpClient } from "./httpClient";

export async function fetchActivityPage(
  http: HttpClient,
  jobId: string,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<ActivityPage> {
  const { data } = await http.get<ActivityPage>(`/jobs/${jobId}/activity`, {
    params: { before: cursor },
    signal,
  });
  return data;
}
