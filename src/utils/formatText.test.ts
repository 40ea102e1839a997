import {
  abbreviateName,
  formatDuration,
  formatElapsedTime,
  joinNames,
} from "./formatText";

test.each([
  [0, "0 min"],
  [120, "2 h"],
  [65, "1 h 5 min"],
])("formatDuration(%i) is %j", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [-1000, "0:00:00"],
  [3_723_999, "1:02:03"],
])("formatElapsedTime(%i) is %j", (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test.each([
  ["Sam", "Sam"],
  ["Sam van Kowalski", "Sam K."],
])("abbreviateName(%j) is %j", (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test("joinNames puts a conjunction before the last name", () => {
  expect(joinNames(["Sam", "Mia", "Jo"])).toBe("Sam, Mia and Jo");
});
