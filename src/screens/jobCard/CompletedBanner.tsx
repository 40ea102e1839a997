import { Banner } from "../../components/Banner";
import { useCurrentMember } from "../../context/ShopProvider";
import { canReopenJob } from "../../domain/permissions";
import type { UnversionedJob } from "../../services/jobService";

/** Names the next step for a member who can neither invoice nor reopen a complete job. */
export function CompletedBanner({ job }: { job: UnversionedJob }) {
  const member = useCurrentMember();
  if (job.status !== "complete" || canReopenJob(member)) return null;
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="Ready for the front desk"
      message="You can add to the card until it’s invoiced. To run the timer again, ask them to reopen it."
    />
  );
}
