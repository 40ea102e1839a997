import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { useFormatters } from "../../context/ShopProvider";
import { useRecentChangeLabel } from "../../hooks/useRecentChange";
import { spacing } from "../../theme/tokens";
import type { Customer, Job, Vehicle } from "../../types/api";
import { formatVehicleName, joinDetails } from "../../utils/formatText";
import { VehicleHistoryLink } from "./VehicleHistoryLink";

// Not the whole job, whose version changes with every line.
interface Props extends Pick<Job, "status" | "odometer"> {
  jobId: string;
  vehicle: Vehicle;
  customer: Customer;
  menuButton?: ReactNode;
}

export const JobCardHeader = memo(function JobCardHeader({
  jobId,
  status,
  odometer,
  vehicle,
  customer,
  menuButton,
}: Props) {
  const { formatDistance } = useFormatters();
  const vehicleName = formatVehicleName(vehicle);
  return (
    <>
      <View style={styles.row}>
        <VehicleHistoryLink vehicle={vehicle} />
        <ChangeAuthor jobId={jobId} />
        <JobStatusBadge status={status} />
        {menuButton}
      </View>
      <View style={styles.row}>
        <View style={styles.titles}>
          {vehicleName !== "" && (
            <AppText variant="heading" color="onBrand" numberOfLines={1}>
              {vehicleName}
            </AppText>
          )}
          <AppText variant="detail" color="onBrand" numberOfLines={2}>
            {joinDetails(
              customer.name,
              odometer !== null && formatDistance(odometer),
            )}
          </AppText>
        </View>
        <CallButton customer={customer} />
      </View>
    </>
  );
});

/** Names the author of changes that have no row to tint, such as a new status. */
function ChangeAuthor({ jobId }: { jobId: string }) {
  const label = useRecentChangeLabel(jobId);
  return (
    <AppText
      variant="caption"
      color="onBrand"
      numberOfLines={1}
      style={styles.changeAuthor}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  changeAuthor: { flex: 1, textAlign: "right" },
});
