import { object, type ObjectSchema, string } from "yup";

import type { Shop } from "../types/api";
import { wholeNumberSchema } from "./fieldSchemas";

const MAX_PREFIX_LENGTH = 12;
const MAX_SEQUENCE_NO = 999_999_999;

/** Checks every future number: prefix "A" from 6 reaches "A15", which "A1" issued as its 5th. */
export function findRepeatedInvoiceNo(
  issuedInvoiceNos: readonly string[],
  prefix: string,
  nextInvoiceNo: number,
): string | undefined {
  return issuedInvoiceNos.find((invoiceNo) => {
    const suffix = invoiceNo.slice(prefix.length);
    return (
      invoiceNo.startsWith(prefix) &&
      Number(suffix) >= nextInvoiceNo &&
      /^[1-9]\d*$/.test(suffix)
    );
  });
}

export function createNumberingSchema(
  minInvoiceNo: number,
  issuedInvoiceNos: readonly string[],
): ObjectSchema<Pick<Shop, "invoicePrefix" | "nextInvoiceNo">> {
  return object({
    invoicePrefix: string()
      .defined()
      .transform((text: string) => text.trimStart())
      .max(
        MAX_PREFIX_LENGTH,
        `Keep this to ${MAX_PREFIX_LENGTH} characters or fewer.`,
      )
      .matches(
        /^[\p{L}\p{Nd}_#./ -]*$/u,
        "Use only letters, digits, spaces and - / . # _",
      )
      .test("unused", (prefix, { parent, createError }) => {
        const invoiceNo = findRepeatedInvoiceNo(
          issuedInvoiceNos,
          prefix,
          Math.max(parent.nextInvoiceNo, minInvoiceNo),
        );
        if (!invoiceNo) return true;
        return createError({
          message: `This would repeat invoice ${invoiceNo}. Use another prefix or a higher number.`,
        });
      }),
    nextInvoiceNo: wholeNumberSchema
      .required("Enter the next number.")
      .min(
        minInvoiceNo,
        `The number can only be raised. Enter ${minInvoiceNo} or more.`,
      )
      .max(MAX_SEQUENCE_NO, "Use at most 9 digits."),
  });
}
