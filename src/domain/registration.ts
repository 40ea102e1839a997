// Dashes, the minus sign, spaces and invisible characters such as the zero-width space.
const SEPARATORS = /[\p{Pd}\u2212\p{Z}\p{Cc}\p{Cf}]/gu;

export const MAX_REGISTRATION_LENGTH = 20;

export function normaliseRegistration(text: string): string {
  return text.normalize("NFKC").toUpperCase().replace(SEPARATORS, "");
}
