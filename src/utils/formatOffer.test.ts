import { formatOffer } from "./formatOffer";

test.each([
  ["P1M", "$9 a month"],
  ["P1Y", "$9 a year"],
  ["P3M", "$9 every 3 months"],
  ["P7D", "$9 every 7 days"],
  ["P4W2D", "$9 each billing period"],
])("formats billingPeriod=%s", (billingPeriod, expectedText) => {
  expect(formatOffer({ displayPrice: "$9", billingPeriod })).toBe(expectedText);
});
