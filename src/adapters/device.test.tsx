import { createDevice } from "./device";

jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").randomFillSync,
}));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getLocales: () => [{ languageTag: "en-AU", regionCode: "AU" }],
  getCalendars: () => [{ timeZone: "Australia/Sydney", firstWeekday: 2 }],
}));

const ID_COUNT = 100;

test("ids sort by their creation time", () => {
  const device = createDevice();

  const ids = Array.from({ length: ID_COUNT }, () => {
    jest.advanceTimersByTime(1);
    return device.generateUuid();
  });

  expect([...ids].sort()).toEqual(ids);
});

test("ids from one millisecond are distinct", () => {
  const ids = Array.from({ length: ID_COUNT }, createDevice().generateUuid);

  expect(new Set(ids).size).toBe(ID_COUNT);
});

test("numbers the first weekday from 0 for Sunday", () => {
  expect(createDevice().firstWeekday).toBe(1);
});
