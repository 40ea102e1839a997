import axios from "axios";

interface SentMail {
  sender: string;
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  attachments: {
    filename: string | null;
    contentType: string;
    contentBase64: string;
  }[];
}

/** Lists the mail that the dev worker has sent to the address `to`, newest first. */
export async function listSentMail(
  apiBaseUrl: string,
  to: string,
): Promise<SentMail[]> {
  const { data } = await axios.get<SentMail[]>(`${apiBaseUrl}/dev/mail`, {
    params: { to },
  });
  return data;
}
