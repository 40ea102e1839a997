import { MEMBERS } from "../../test/builders/members";
import { findUsefulTopic, parseNotificationTarget } from "./notifications";

const NO_ACTIVITY = {
  hasColleagues: false,
  hasSmsAddon: false,
  openJobCount: 0,
};

test("parsing ignores the extra keys that Android adds", () => {
  const data = { memberId: "m1", jobId: "j1", "google.ttl": 60 };

  expect(parseNotificationTarget(data, "m1")).toEqual({
    type: "job",
    jobId: "j1",
  });
});

test.each([
  undefined,
  null,
  "text",
  { memberId: "m1" },
  { memberId: "m1", jobId: 7 },
  { memberId: "m2", jobId: "j1" },
])("data=%j has no target for member m1", (data) => {
  expect(parseNotificationTarget(data, "m1")).toBeNull();
});

test.each([
  ["mechanic", {}, "jobAssigned"],
  ["mechanic", { hasSmsAddon: true }, "jobAssigned"],
  ["admin", { openJobCount: 1 }, null],
  ["admin", { hasSmsAddon: true }, "smsReceived"],
  ["front_desk", { hasColleagues: true }, null],
  ["front_desk", { hasColleagues: true, openJobCount: 1 }, "jobCompleted"],
] as const)("role=%s with %j has topic=%s", (role, activity, expectedTopic) => {
  expect(findUsefulTopic(MEMBERS[role], { ...NO_ACTIVITY, ...activity })).toBe(
    expectedTopic,
  );
});
