import type { Role } from "../types/api";

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  mechanic: "Fills in job cards and runs the timer",
  front_desk: "Books jobs, prices parts and invoices",
  admin: "Everything, including team and settings",
};
