import { object } from "yup";

import { formatDecimalInput } from "../../../domain/decimalInput";
import {
  createMoneySchema,
  createQuantitySchema,
  shortTextSchema,
} from "../../../domain/fieldSchemas";
import type { PartLine } from "../../../types/api";

export const DEFAULT_QUANTITY = "1";

export type PartLineValues = Record<
  "description" | "partNo" | "qty" | "unitPrice",
  string
>;

export function createPartLineSchema(locale: string) {
  return object({
    description: shortTextSchema.required("Say what the part is."),
    partNo: shortTextSchema,
    qty: createQuantitySchema(locale).required("Enter a quantity."),
    unitPrice: createMoneySchema(locale),
  });
}

export function getInitialValues(
  line: PartLine | undefined,
  locale: string,
): PartLineValues {
  return {
    description: line?.description ?? "",
    partNo: line?.partNo ?? "",
    qty: formatDecimalInput(line?.qty ?? DEFAULT_QUANTITY, locale),
    unitPrice: formatDecimalInput(line?.unitPrice ?? "", locale),
  };
}
