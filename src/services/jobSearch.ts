/** Finds jobs by customer name, registration or invoice number, each through an index. */
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { normaliseRegistration } from "../domain/registration";
import { normaliseSearchText } from "../domain/searchText";
import { matchPrefix, matchSubstring } from "./database/expressions";
import { sql } from "./database/kysely";
import type { DatabaseSchema } from "./database/schema";

const SHORT_NAME_PATTERN = /^\p{Ll}{1,2}$/u;
const SEQUENCE_NO_PATTERN = /^#?(\d{1,9})$/;

type JobExpressionBuilder = ExpressionBuilder<DatabaseSchema, "jobs">;

/** One or two letters occur inside most names, so they match only the start of a word. */
function matchCustomerName(text: string): Expression<SqlBool> {
  const name = normaliseSearchText(text);
  return SHORT_NAME_PATTERN.test(name)
    ? sql`instr(' ' || searchText, ${` ${name}`}) > 0`
    : matchSubstring("searchText", name);
}

/** Must equal the expression of the index `invoicesByInvoiceNo`. */
function normaliseInvoiceNo(value: Expression<string>): Expression<string> {
  return sql`upper(replace(replace(${value}, '-', ''), ' ', ''))`;
}

/** Matches a whole current or superseded number, with or without its prefix. */
function matchInvoiceNo(text: string): Expression<SqlBool> {
  const [, digits] = SEQUENCE_NO_PATTERN.exec(text.trim()) ?? [];
  const sequenceNo = digits ? Number(digits) : null;
  return sql`(sequenceNo = ${sequenceNo} OR
    ${normaliseInvoiceNo(sql.ref("invoices.invoiceNo"))} = ${normaliseInvoiceNo(sql.val(text))})`;
}

export function matchJobSearchText(
  builder: JobExpressionBuilder,
  text: string,
): Expression<SqlBool> {
  const customerIds = builder
    .selectFrom("customers")
    .select("customers.id")
    .where(matchCustomerName(text));
  const invoicedJobIds = builder
    .selectFrom("invoices")
    .select("invoices.jobId")
    .where(matchInvoiceNo(text));
  const matches = [
    builder("jobs.customerId", "in", customerIds),
    builder("jobs.id", "in", invoicedJobIds),
  ];
  const registration = normaliseRegistration(text);
  if (registration) {
    const vehicleIds = builder
      .selectFrom("vehicles")
      .select("vehicles.id")
      .where(matchPrefix("registration", registration));
    matches.push(builder("jobs.vehicleId", "in", vehicleIds));
  }
  return builder.or(matches);
}
