import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useCurrentMember } from "../../context/ShopProvider";
import { canReopenJob, isJobLocked } from "../../domain/permissions";
import { useJobDetails } from "../../hooks/useJobs";

/** Says how to apply a rejected change while its job is invoiced. */
export function LockedJobHint({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { data: details } = useJobDetails(jobId);
  if (!details || !isJobLocked(details.job)) return null;
  return (
    <>
      <AppText variant="detail" color="muted">
        {canReopenJob(member)
          ? "Reopen the job, then try again."
          : "Ask the front desk to reopen the job, then try again."}
      </AppText>
      <Button
        variant="secondary"
        label="View job"
        onPress={() => navigation.navigate("JobCard", { jobId })}
      />
    </>
  );
}
