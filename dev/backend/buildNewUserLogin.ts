import { randomBytes } from "node:crypto";

import type { TestLogin } from "../DevApiClient";

/** Builds a login without a shop. The server creates its user at the first sign-in. */
export function buildNewUserLogin(
  overrides: Partial<TestLogin> = {},
): TestLogin {
  const subject = `casey.nguyen.${randomBytes(4).toString("hex")}`;
  return {
    subject,
    name: "Casey Nguyen",
    email: `${subject}@example.com`,
    role: null,
    shopName: null,
    ...overrides,
  };
}
