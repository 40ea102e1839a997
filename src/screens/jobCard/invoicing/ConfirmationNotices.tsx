import { Banner } from "../../../components/Banner";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { useFormatters, useMembers } from "../../../context/ShopProvider";
import { useMember } from "../../../hooks/useMembers";
import type { Job } from "../../../types/api";
import { hasFailureCode } from "../../../types/HttpRequestError";
import {
  getErrorMessage,
  getFailureMessage,
} from "../../../utils/errorMessages";
import { getFirstName, joinNames } from "../../../utils/formatText";
import { LockBanner } from "./LockBanner";
import type { InvoiceConfirmation } from "./useInvoiceConfirmation";

const OFFLINE_MESSAGE = "Connect to invoice.";

interface Props {
  job: Job;
  confirmation: InvoiceConfirmation;
}

/** Says what blocks invoicing, or else what to check before confirming. */
export function ConfirmationNotices({ job, confirmation }: Props) {
  const members = useMembers();
  const { error, step } = confirmation;
  switch (step.kind) {
    case "invoiced":
      return <LockBanner job={job} />;
    case "unpriced":
      return (
        <Banner
          tone="warning"
          icon="pricetag"
          title={getFailureMessage("parts_unpriced")}
          message={`Still to price: ${joinNames(step.lines.map(({ description }) => description))}.`}
        />
      );
    case "offline":
      return (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={OFFLINE_MESSAGE}
          message="Invoice numbers are issued online. This job card is saved on your device."
        />
      );
    case "timersRunning": {
      const names = members
        .filter(({ id }) => step.timers.some(({ memberId }) => memberId === id))
        .map(({ name }) => getFirstName(name));
      return (
        <>
          {error && <ConfirmationError error={error} />}
          <Banner
            tone="warning"
            icon="stopwatch"
            title={`A timer is still running for ${joinNames(names)}.`}
            message="Stop it to add its time to the total."
          />
        </>
      );
    }
    case "ready":
      return <ReadyNotices job={job} confirmation={confirmation} />;
  }
}

function ConfirmationError({ error }: { error: Error }) {
  const isOffline = hasFailureCode(error, "unreachable");
  return (
    <ErrorBanner title={isOffline ? OFFLINE_MESSAGE : getErrorMessage(error)} />
  );
}

function ReadyNotices({ job, confirmation }: Props) {
  const { formatDayAndTime, formatMoney } = useFormatters();
  const mechanic = useMember(job.assignedMemberId);
  const { error, staleSyncStatus, totalChange } = confirmation;
  const lastSyncedAt = staleSyncStatus?.lastSyncedAt;
  const lastSyncText = lastSyncedAt
    ? `Last synced: ${formatDayAndTime(lastSyncedAt)}. `
    : "";
  const isErrorExplained = totalChange && hasFailureCode(error, "job_changed");
  return (
    <>
      {error && !isErrorExplained && <ConfirmationError error={error} />}
      {totalChange && (
        <Banner
          tone="brand"
          icon="refresh-circle"
          title={`The total is now ${formatMoney(totalChange.total)}.`}
          message={`It was ${formatMoney(totalChange.previousTotal)}. Check it, then invoice.`}
        />
      )}
      {staleSyncStatus && mechanic?.status === "active" && (
        <Banner
          tone="warning"
          icon="phone-portrait"
          title={`${getFirstName(mechanic.name)}’s phone hasn’t synced recently.`}
          message={`${lastSyncText}Work that is still on it won’t be on this invoice.`}
        />
      )}
    </>
  );
}
