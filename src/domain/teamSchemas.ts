import { mixed, object } from "yup";

import type { Role } from "../types/api";
import { emailSchema, shortTextSchema } from "./fieldSchemas";

const INVITE_CODE_LENGTH = 10;

export const ownNameSchema = shortTextSchema.required("Enter your name.");

export const memberNameSchema = object({ name: ownNameSchema });

export const memberRoleSchema = object({ role: mixed<Role>().required() });

export const inviteSchema = memberRoleSchema.shape({
  // The server mails only a plain ASCII address, which `emailSchema` does not require.
  email: emailSchema
    .required("Enter their e-mail address.")
    .email("Enter an e-mail address like name@example.com."),
});

/** Checks the length, so that a partial code uses none of the server's limited attempts. */
export const inviteCodeSchema = memberNameSchema.shape({
  code: shortTextSchema
    .required("Enter the code from your invite e-mail.")
    .test(
      "length",
      `The code has ${INVITE_CODE_LENGTH} letters and numbers.`,
      (code) =>
        !code || code.replace(/[^a-z\d]/gi, "").length === INVITE_CODE_LENGTH,
    ),
});
