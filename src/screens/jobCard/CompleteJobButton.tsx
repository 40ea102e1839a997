import { useState } from "react";
import { Keyboard } from "react-native";

import { FooterButton } from "../../components/FooterButton";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet";
import { useAdapters } from "../../context/AdaptersContext";
import { useFeedback } from "../../context/FeedbackProvider";
import { useCurrentMember, useMembers } from "../../context/ShopProvider";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useJobActions } from "../../hooks/useJobs";
import { useRunningTimerMemberIds } from "../../hooks/useLabourEntries";
import { getFirstName, joinNames } from "../../utils/formatText";

/** Completes the job, first naming any colleagues whose timers that would stop. */
export function CompleteJobButton({ jobId }: { jobId: string }) {
  const { haptics } = useAdapters();
  const currentMember = useCurrentMember();
  const isNarrow = useIsNarrowLayout();
  const members = useMembers();
  const timerMemberIds = useRunningTimerMemberIds(jobId);
  const { completeJob } = useJobActions();
  const { showToast, showError } = useFeedback();
  const [warning, setWarning] = useState<string | null>(null);

  async function markComplete(): Promise<void> {
    await completeJob(jobId);
    haptics.playFeedback("success");
    showToast({ message: "Job marked complete" });
  }

  function handlePress(): void {
    Keyboard.dismiss();
    const colleagueNames = members
      .filter(
        ({ id }) => id !== currentMember.id && timerMemberIds.includes(id),
      )
      .map(({ name }) => getFirstName(name));
    if (colleagueNames.length === 0) markComplete().catch(showError);
    else
      setWarning(
        `A timer is still running for ${joinNames(colleagueNames)}. Completing the job stops it.`,
      );
  }

  return (
    <>
      <FooterButton
        icon={isNarrow ? undefined : "checkmark-circle"}
        label="Complete"
        onPress={handlePress}
      />
      {warning && (
        <ConfirmSheet
          title="Complete this job?"
          message={warning}
          confirmLabel="Stop and complete"
          onConfirm={markComplete}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
