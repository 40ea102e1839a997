import { useNavigation } from "@react-navigation/native";

import { DisclosureIcon } from "../../components/DisclosureIcon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import type { Vehicle } from "../../types/api";
import { formatVehicleName } from "../../utils/formatText";

/** Opens the history of the booking's vehicle. */
export function BookingVehicleRow({ vehicle }: { vehicle: Vehicle | null }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  if (!vehicle) {
    return (
      <ListRow
        leading={<IconTile icon="car-sport" />}
        title="No vehicle yet"
        titleColor="muted"
      />
    );
  }
  return (
    <ListRow
      leading={<RegistrationPlate registration={vehicle.registration} />}
      title={formatVehicleName(vehicle) || "Vehicle"}
      subtitle="See history"
      trailing={!isNarrow && <DisclosureIcon />}
      onPress={() =>
        navigation.navigate("VehicleHistory", { vehicleId: vehicle.id })
      }
    />
  );
}
