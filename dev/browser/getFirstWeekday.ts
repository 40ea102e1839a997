import { DAYS_PER_WEEK, MONDAY } from "../../src/domain/localDate";

interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

/** In a browser, expo-localization returns null, or numbers the weekdays differently. */
export function getFirstWeekday(languageTag: string): number {
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % DAYS_PER_WEEK;
}
