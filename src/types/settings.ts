export type SettingsPageName =
  | "branding"
  | "catalogue"
  | "numbering"
  | "payment"
  | "profile"
  | "rates"
  | "region"
  | "shopDetails"
  | "sms"
  | "subscription"
  | "team";
