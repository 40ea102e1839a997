import axios from "axios";

interface SmsReply {
  customerPhone: string;
  body: string;
  /** Defaults to the last shop to start texting `customerPhone`. */
  shopId?: string;
}

/** Stores `reply` as if the SMS gateway had received it from the customer. */
export async function simulateSmsReply(
  apiBaseUrl: string,
  reply: SmsReply,
): Promise<void> {
  const { status, data } = await axios
    .post(`${apiBaseUrl}/dev/sms-replies`, reply, { validateStatus: null })
    .catch((cause: unknown) => {
      throw new Error(`No API at ${apiBaseUrl}. Start it with "npm run dev".`, {
        cause,
      });
    });
  if (status !== 200) throw new Error(data.message);
}
