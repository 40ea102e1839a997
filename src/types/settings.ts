export type SettingsPageName =
  | "branding"
  | "numbering"
  | "payment"
  | "profile"
  | "rates"
  | "region"
  | "shopDetails";
