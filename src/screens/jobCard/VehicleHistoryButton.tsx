import { useNavigation } from "@react-navigation/native";

import { IconButton } from "../../components/IconButton";
import { useBrandTheme } from "../../context/BrandThemeProvider";
import { radii } from "../../theme/tokens";

export function VehicleHistoryButton({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const { colors } = useBrandTheme();
  return (
    <IconButton
      icon="car-sport"
      size={22}
      color="onBrand"
      accessibilityLabel="Vehicle history"
      onPress={() => navigation.navigate("VehicleHistory", { vehicleId })}
      style={{ borderRadius: radii.pill, backgroundColor: colors.brandOverlay }}
    />
  );
}
