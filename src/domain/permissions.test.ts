import {
  buildLabourEntry,
  buildNote,
  buildPartLine,
} from "../../test/builders/jobLines";
import { buildJobCard } from "../../test/builders/jobs";
import { MEMBERS } from "../../test/builders/members";
import type { Member, Role } from "../types/api";
import {
  canChangeLabourEntry,
  canChangeNote,
  canCreateJob,
  canDeleteJob,
  canDeletePartLine,
  canReopenJob,
  canSetPrice,
} from "./permissions";

const { job } = buildJobCard();

function listAllowedRoles(isAllowed: (member: Member) => boolean): Role[] {
  return Object.values(MEMBERS)
    .filter(isAllowed)
    .map(({ role }) => role);
}

test.each([canCreateJob, canReopenJob, canSetPrice])(
  "%p excludes mechanics",
  (isAllowed) => {
    expect(listAllowedRoles(isAllowed)).toEqual(["admin", "front_desk"]);
  },
);

test("only an admin deletes a job", () => {
  expect(listAllowedRoles(canDeleteJob)).toEqual(["admin"]);
});

test("a mechanic deletes their own part line", () => {
  expect(canDeletePartLine(MEMBERS.mechanic, buildPartLine(job))).toBe(true);
});

test("deleting a colleague's part line requires front desk", () => {
  const line = buildPartLine(job, { addedBy: "colleague" });

  expect(listAllowedRoles((member) => canDeletePartLine(member, line))).toEqual(
    ["admin", "front_desk"],
  );
});

test("changing a colleague's labour requires front desk", () => {
  const entry = buildLabourEntry(job, { memberId: "colleague" });

  expect(
    listAllowedRoles((member) => canChangeLabourEntry(member, entry)),
  ).toEqual(["admin", "front_desk"]);
});

test("changing a colleague's note requires admin", () => {
  const note = buildNote(job, { memberId: "colleague" });

  expect(listAllowedRoles((member) => canChangeNote(member, note))).toEqual([
    "admin",
  ]);
});
