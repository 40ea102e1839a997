/** Decides which controls a member sees. The server enforces the same rules. */
import type {
  Job,
  LabourEntry,
  Member,
  Note,
  PartLine,
  Role,
} from "../types/api";

const ROLE_RANKS: Record<Role, number> = {
  mechanic: 0,
  front_desk: 1,
  admin: 2,
};

/** Admin includes front desk, which includes mechanic. */
export function hasRole(member: Member, requiredRole: Role): boolean {
  return ROLE_RANKS[member.role] >= ROLE_RANKS[requiredRole];
}

export function isJobLocked(job: Pick<Job, "status">): boolean {
  return job.status === "invoiced";
}

export function canChangeBookings(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canCreateJob(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canEditVehicle(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canReopenJob(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canDeleteJob(member: Member): boolean {
  return hasRole(member, "admin");
}

export function canSetPrice(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canDeletePartLine(member: Member, line: PartLine): boolean {
  return line.addedBy === member.id || hasRole(member, "front_desk");
}

export function canEnterLabourForOthers(member: Member): boolean {
  return hasRole(member, "front_desk");
}

export function canChangeLabourEntry(
  member: Member,
  entry: LabourEntry,
): boolean {
  return entry.memberId === member.id || canEnterLabourForOthers(member);
}

export function canChangeNote(member: Member, note: Note): boolean {
  return note.memberId === member.id || hasRole(member, "admin");
}
