import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { Touchable } from "../../components/Touchable";
import { createStylesHook } from "../../context/BrandThemeProvider";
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
  const styles = useStyles();
  const { country } = useShop();
  const { formatDate } = useFormatters();
  const { customerName, customerPhone, jobCount, lastJobAt } = vehicle;
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.row}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.heading}>
          <RegistrationPlate registration={vehicle.registration} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {formatVehicleName(vehicle)}
          </AppText>
          <Icon name="chevron-forward" size={18} color="muted" />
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
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { marginBottom: spacing.md },
    card: {
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      gap: 2,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selectedCard: { borderColor: colors.link },
    heading: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      marginBottom: 6,
    },
    name: { flex: 1 },
  }),
);
