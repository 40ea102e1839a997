import type { Member, Photo } from "../types/api";
import { hasRole } from "./permissions";

export const MAX_LIBRARY_SELECTION_COUNT = 20;

export function canDeletePhoto(member: Member, photo: Photo): boolean {
  return photo.createdBy === member.id || hasRole(member, "admin");
}
