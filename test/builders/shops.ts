import type { Shop } from "../../src/types/api";
import { buildCommonFields, SHOP_ID } from "./commonFields";

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    ...buildCommonFields(),
    id: SHOP_ID,
    name: "Harbour Motors",
    country: "AU",
    currency: "AUD",
    currencyDigits: 2,
    timeZone: "Australia/Perth",
    distanceUnit: "km",
    powerUnit: "kw",
    taxName: "GST",
    taxRate: "0.1",
    taxNumber: null,
    labourRate: "80",
    address: null,
    phone: null,
    email: null,
    paymentInstructions: null,
    brandColor: "#1F5FD6",
    logoKey: null,
    invoicePrefix: "INV-",
    nextInvoiceNo: 1,
    plan: "pro",
    smsAddon: false,
    reminderHours: 24,
    catalogueUrl: null,
    ...overrides,
  };
}
