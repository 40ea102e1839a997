import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { TextButton } from "../../components/TextButton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useFormatters, useShop } from "../../context/ShopProvider";
import type { VehicleHistory } from "../../services/vehicleHistoryService";
import { radii, spacing } from "../../theme/tokens";
import { formatVehicleName, joinDetails } from "../../utils/formatText";

// Below this window height, at the user's font scale, tiles leave too little room for jobs.
const MIN_HEIGHT_FOR_TILES = 640;

interface Props {
  history: VehicleHistory;
  onBack?(): void;
  onEdit?(): void;
}

function VehicleStatistics({
  history: { vehicle, jobs, bestPowerKw },
  isInline,
}: Pick<Props, "history"> & { isInline?: boolean }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { distanceUnit } = useShop();
  const { formatNumber, formatPower } = useFormatters();
  const statistics = [
    {
      value: formatNumber(jobs.length),
      label: jobs.length === 1 ? "job" : "jobs",
    },
  ];
  if (vehicle.odometer !== null)
    statistics.push({
      value: formatNumber(vehicle.odometer),
      label: distanceUnit,
    });
  if (bestPowerKw !== null)
    statistics.push({ value: formatPower(bestPowerKw), label: "best run" });

  if (isInline || height / fontScale < MIN_HEIGHT_FOR_TILES) {
    return (
      <AppText variant="detailStrong" color="onBrand">
        {joinDetails(
          ...statistics.map(({ value, label }) => `${value} ${label}`),
        )}
      </AppText>
    );
  }
  return (
    <View style={styles.tiles}>
      {statistics.map(({ value, label }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${value} ${label}`}
          style={styles.tile}
        >
          <AppText
            variant="subheading"
            color="onBrand"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="caption" color="onBrand">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function VehicleHeader({ history, onBack, onEdit }: Props) {
  const styles = useStyles();
  const { vehicle, owner } = history;
  const vehicleName = formatVehicleName(vehicle);
  const editButton = onEdit && (
    <TextButton label="Edit" color="onBrand" onPress={onEdit} />
  );
  const titles = (
    <>
      <AppText variant="heading" color="onBrand" numberOfLines={1}>
        {vehicleName || owner.name}
      </AppText>
      {vehicleName !== "" && (
        <AppText variant="detail" color="onBrand" numberOfLines={1}>
          {owner.name}
        </AppText>
      )}
    </>
  );

  if (!onBack) {
    return (
      <ScreenHeader isBesideList>
        <View style={styles.row}>
          <RegistrationPlate registration={vehicle.registration} isLarge />
          <View style={styles.fill}>
            <VehicleStatistics history={history} isInline />
          </View>
          {editButton}
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>{titles}</View>
          <CallButton customer={owner} />
        </View>
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader>
      <HeaderBar title="Vehicle history" onBack={onBack}>
        {editButton}
      </HeaderBar>
      <View style={styles.row}>
        <RegistrationPlate registration={vehicle.registration} isLarge />
        <CallButton customer={owner} />
      </View>
      <View style={styles.titles}>{titles}</View>
      <VehicleStatistics history={history} />
    </ScreenHeader>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    row: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: spacing.md,
    },
    titles: { marginTop: -spacing.xs },
    tiles: { flexDirection: "row", gap: spacing.sm },
    tile: {
      flex: 1,
      maxWidth: 180,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.field,
      backgroundColor: colors.brandOverlay,
    },
  }),
);
