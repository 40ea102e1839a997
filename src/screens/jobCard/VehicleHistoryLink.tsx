import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";
import type { Vehicle } from "../../types/api";

/** The card's registration plate, as a link to the vehicle's history. */
export function VehicleHistoryLink({
  vehicle,
  isLabelVisible,
}: {
  vehicle: Vehicle;
  isLabelVisible: boolean;
}) {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel={`History of ${vehicle.registration}`}
      onPress={() =>
        navigation.navigate("VehicleHistory", { vehicleId: vehicle.id })
      }
      style={styles.link}
    >
      <RegistrationPlate registration={vehicle.registration} isLarge />
      {isLabelVisible && (
        <AppText
          variant="detailStrong"
          color="onBrand"
          numberOfLines={1}
          style={styles.label}
        >
          History
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    flexDirection: "row",
    alignItems: "center",
  },
  // The label truncates before the registration does.
  label: { flexShrink: 10_000, marginLeft: spacing.sm },
});
