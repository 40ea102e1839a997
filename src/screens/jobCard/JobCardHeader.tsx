import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { useFormatters } from "../../context/ShopProvider";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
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
  const subtitle = joinDetails(
    vehicleName !== "" && customer.name,
    odometer !== null && formatDistance(odometer),
  );
  return (
    <>
      <View style={styles.row}>
        <RegistrationAndAuthor jobId={jobId} vehicle={vehicle} />
        <JobStatusBadge status={status} />
        {menuButton}
      </View>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="heading" color="onBrand" numberOfLines={1}>
            {vehicleName || customer.name}
          </AppText>
          {subtitle !== "" && (
            <AppText variant="detail" color="onBrand" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <CallButton customer={customer} />
      </View>
    </>
  );
});

/** The author of a recent change, such as a new status, replaces the link's label. */
function RegistrationAndAuthor({
  jobId,
  vehicle,
}: Pick<Props, "jobId" | "vehicle">) {
  const changeLabel = useRecentChangeLabel(jobId);
  const canShowLabel = !useIsNarrowLayout();
  return (
    <>
      <VehicleHistoryLink
        vehicle={vehicle}
        isLabelVisible={canShowLabel && !changeLabel}
      />
      <AppText
        variant="caption"
        color="onBrand"
        numberOfLines={2}
        style={styles.changeAuthor}
      >
        {canShowLabel && changeLabel}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  changeAuthor: { flex: 1, textAlign: "right" },
});
