import type { PushToken } from "../../types/push";
import type { HttpClient } from "./httpClient";

export async function savePushToken(
  http: HttpClient,
  pushToken: PushToken,
): Promise<void> {
  await http.put("/push-token", pushToken);
}
