import { convertToLocalTime } from "./timeZone";
import { resolveTimeZoneName } from "./timeZoneAliases";

const { DateTimeFormat } = Intl;

function restrictIntlToTimeZone(supportedName: string): void {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options?.timeZone !== supportedName)
      throw new RangeError(`timeZone=${options?.timeZone} is not supported`);
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test("a supported name is unchanged", () => {
  expect(resolveTimeZoneName("Australia/Melbourne")).toBe(
    "Australia/Melbourne",
  );
});

test.each([
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["US/Pacific", "America/Los_Angeles"],
])(
  "%s resolves to %s on a device that has only that name",
  (timeZone, expectedName) => {
    restrictIntlToTimeZone(expectedName);

    expect(resolveTimeZoneName(timeZone)).toBe(expectedName);
  },
);

test("a time converts on a device that has only the zone's alias", () => {
  restrictIntlToTimeZone("Europe/Kiev");

  expect(
    convertToLocalTime(Date.parse("2027-01-12T08:00Z"), "Europe/Kyiv"),
  ).toEqual({ date: "2027-01-12", minuteOfDay: 600 });
});
