export type SettingsPageName = "profile" | "rates";
