import type { Schemas } from "../../src/types/api";

export const SHOP_REQUEST: Schemas["CreateShopRequest"] = {
  name: "Harbour Motors",
  adminName: "Ada Nguyen",
  country: "AU",
  currency: "AUD",
  timeZone: "Australia/Perth",
  distanceUnit: "km",
  powerUnit: "kw",
  taxName: "GST",
  taxRate: "0.1",
  labourRate: "80",
};
