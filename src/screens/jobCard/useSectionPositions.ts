import { useCurrentMember } from "../../context/ShopProvider";
import { isJobLocked } from "../../domain/permissions";
import { useAssignableMembers } from "../../hooks/useMembers";
import type { UnversionedJob } from "../../services/jobService";
import { useHasSideColumn } from "./useHasSideColumn";

interface SectionPositions {
  timerPosition: "beforeParts" | "afterParts";
  totalsPosition: "beforeParts" | "afterParts" | "sideColumn";
}

/** Puts the timer first for a member who does the work, and parts and totals first for the others. */
export function useSectionPositions(job: UnversionedJob): SectionPositions {
  const member = useCurrentMember();
  const isOnlyMember = useAssignableMembers().length === 1;
  const hasSideColumn = useHasSideColumn();
  const isTimerFirst =
    member.role === "mechanic" ||
    member.id === job.assignedMemberId ||
    isOnlyMember;

  function getTotalsPosition(): SectionPositions["totalsPosition"] {
    if (hasSideColumn) return "sideColumn";
    if (isJobLocked(job)) return "beforeParts";
    return isTimerFirst ? "sideColumn" : "afterParts";
  }

  return {
    timerPosition: isTimerFirst ? "beforeParts" : "afterParts",
    totalsPosition: getTotalsPosition(),
  };
}
