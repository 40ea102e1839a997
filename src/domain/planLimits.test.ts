import { buildShop } from "../../test/builders/shops";
import { hasJobCapacity } from "./planLimits";

test.each([
  ["free", 4, true],
  ["free", 5, false],
  ["pro", 500, true],
] as const)(
  "plan=%s with %i active jobs has capacity: %s",
  (plan, jobCount, expected) => {
    expect(hasJobCapacity(buildShop({ plan }), jobCount)).toBe(expected);
  },
);
