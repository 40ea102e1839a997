import {
  createModelYearSchema,
  createMoneySchema,
  createPercentSchema,
  createPhoneSchema,
  createQuantitySchema,
  emailSchema,
  odometerSchema,
  registrationSchema,
  shortTextSchema,
} from "./fieldSchemas";

const SCHEMAS = {
  email: emailSchema,
  money: createMoneySchema("en-AU"),
  odometer: odometerSchema,
  percent: createPercentSchema("en-AU"),
  phone: createPhoneSchema("AU"),
  quantity: createQuantitySchema("en-AU"),
  registration: registrationSchema,
  text: shortTextSchema,
  year: createModelYearSchema(2026),
};

test.each([
  ["email", " jo@example.com ", "jo@example.com"],
  ["money", "$1,250.50", "1250.50"],
  ["money", "0", "0"],
  ["money", "", null],
  ["odometer", "123,456", 123456],
  ["odometer", "123.456", 123456],
  ["odometer", "", null],
  ["percent", "9,5 %", "9.5"],
  ["phone", "0491 570 156", "+61491570156"],
  ["quantity", "4,5", "4.5"],
  ["registration", "ab-12 cd", "AB12CD"],
  ["text", "   ", null],
  ["year", "2028", 2028],
] as const)("the %s schema reads %j as %j", (name, text, expected) => {
  expect(SCHEMAS[name].validateSync(text)).toBe(expected);
});

test.each([
  ["email", "jo@example", "Enter an e-mail address"],
  ["money", "-5", "This can’t be negative."],
  ["money", "ten", "Enter a number."],
  ["money", "1.2345", "Use at most 3 decimal places."],
  ["odometer", "12.5", "Enter a whole number."],
  ["odometer", "5000001", "That reading is too high."],
  ["percent", "101", "Enter 100 or less."],
  ["phone", "12", "Check this phone number"],
  ["quantity", "0", "Enter more than 0."],
  ["registration", " - ", "Enter the registration."],
  ["year", "19", "Enter a year from 1886 to 2028."],
] as const)("the %s schema rejects %j", (name, text, expectedMessage) => {
  expect(() => SCHEMAS[name].validateSync(text)).toThrow(expectedMessage);
});
