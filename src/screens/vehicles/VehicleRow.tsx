import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { SelectableCard } from "../../components/SelectableCard";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import type { VehicleSummary } from "../../services/vehicleListService";
import { spacing } from "../../theme/tokens";
import {
  formatCount,
  formatVehicleName,
  joinDetails,
} from "../../utils/formatText";

interface Props {
  vehicle: VehicleSummary;
  isSelected: boolean;
  onPress(): void;
}

export function VehicleRow({ vehicle, isSelected, onPress }: Props) {
  const { country } = useShop();
  const { formatDate } = useFormatters();
  const { customerName, customerPhone, jobCount, lastJobAt } = vehicle;
  return (
    <SelectableCard
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <RegistrationPlate registration={vehicle.registration} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {formatVehicleName(vehicle)}
        </AppText>
      </View>
      <AppText variant="detail" numberOfLines={1}>
        {joinDetails(
          customerName,
          customerPhone && formatPhoneNumber(customerPhone, country),
        )}
      </AppText>
      <AppText variant="caption" color="muted">
        {joinDetails(
          formatCount(jobCount, "job"),
          lastJobAt && `Last visit ${formatDate(lastJobAt)}`,
        )}
      </AppText>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: 2 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: 6,
  },
  name: { flex: 1 },
});
