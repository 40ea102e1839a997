import type { ButtonProps } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useCurrentMember } from "../../context/ShopProvider";
import { canCreateJob } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useStartNewJob } from "../../hooks/useStartNewJob";

export function VehicleListEmptyState({
  isSearching,
}: {
  isSearching: boolean;
}) {
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const startNewJob = useStartNewJob();
  const action: ButtonProps | undefined =
    canCreateJob(member) && !isReadOnly
      ? { label: "New job", icon: "add", onPress: startNewJob }
      : undefined;
  return isSearching ? (
    <EmptyState
      icon="search"
      title="No vehicles match"
      message="Try the start of the registration, or part of the owner’s name or phone number."
      action={action}
    />
  ) : (
    <EmptyState
      icon="car-sport-outline"
      title="No vehicles yet"
      message="A vehicle is added with its first job, and its history builds up here."
      action={action}
    />
  );
}
