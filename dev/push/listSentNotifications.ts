import axios from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export interface SentNotification {
  id: string;
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Lists what the dev worker has sent, oldest first, optionally only to `token`. */
export async function listSentNotifications(
  apiBaseUrl: string,
  token?: string,
): Promise<SentNotification[]> {
  const { data } = await axios.get<SentNotification[]>(
    `${apiBaseUrl}/dev/notifications`,
    { params: { token }, timeout: REQUEST_TIMEOUT_MS },
  );
  return data;
}
