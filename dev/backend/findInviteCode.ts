import { listSentMail } from "./listSentMail";

/** Resolves to the code in the newest mail to `email`, if one has been sent. */
export async function findInviteCode(
  apiBaseUrl: string,
  email: string,
): Promise<string | undefined> {
  const [mail] = await listSentMail(apiBaseUrl, email);
  return mail?.text.match(/[A-Z2-9]{5}-[A-Z2-9]{5}/)?.[0];
}
