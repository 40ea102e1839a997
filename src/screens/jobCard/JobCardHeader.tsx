import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { ConnectionPill } from "../../components/ConnectionPill";
import { IconButton } from "../../components/IconButton";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useFormatters } from "../../context/ShopProvider";
import type { JobDetails } from "../../services/jobService";
import { spacing } from "../../theme/tokens";
import { formatVehicleName, joinDetails } from "../../utils/formatText";

interface Props {
  details: JobDetails;
  onBack?(): void;
  onOpenMenu?(): void;
}

export function JobCardHeader({
  details: { job, vehicle, customer },
  onBack,
  onOpenMenu,
}: Props) {
  const { formatDistance } = useFormatters();
  const vehicleName = formatVehicleName(vehicle);
  return (
    <ScreenHeader>
      <HeaderBar title="Job card" onBack={onBack}>
        <ConnectionPill />
        {onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            color="onBrand"
            accessibilityLabel="Job options"
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        )}
      </HeaderBar>
      <View style={styles.row}>
        <RegistrationPlate registration={vehicle.registration} isLarge />
        <JobStatusBadge status={job.status} />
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
              job.odometer !== null && formatDistance(job.odometer),
            )}
          </AppText>
        </View>
        <CallButton customer={customer} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
