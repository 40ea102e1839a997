import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { useFormatters } from "../../context/ShopProvider";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useRecentChangeLabel } from "../../hooks/useRecentChange";
import type { UnversionedJobDetails } from "../../services/jobService";
import { spacing } from "../../theme/tokens";
import type { JobStatus, Vehicle } from "../../types/api";
import { formatVehicleName, joinDetails } from "../../utils/formatText";
import { VehicleHistoryLink } from "./VehicleHistoryLink";

interface Props {
  details: UnversionedJobDetails;
  status: JobStatus;
  menuButton?: ReactNode;
}

export function JobCardHeader({
  details: { job, vehicle, customer },
  status,
  menuButton,
}: Props) {
  const { formatDistance } = useFormatters();
  const vehicleName = formatVehicleName(vehicle);
  const subtitle = joinDetails(
    vehicleName !== "" && customer.name,
    job.odometer !== null && formatDistance(job.odometer),
  );
  return (
    <>
      <View style={styles.row}>
        <RegistrationAndAuthor jobId={job.id} vehicle={vehicle} />
        <JobStatusBadge status={status} />
        {menuButton}
      </View>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="heading" color="onBrand" numberOfLines={1}>
            {vehicleName || customer.name}
          </AppText>
          {subtitle !== "" && (
            <AppText variant="detail" color="onBrand" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        <CallButton customer={customer} />
      </View>
    </>
  );
}

/** The author of a recent change, such as a new status, replaces the link's label. */
function RegistrationAndAuthor({
  jobId,
  vehicle,
}: {
  jobId: string;
  vehicle: Vehicle;
}) {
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
