import { type MenuItem, MenuSheet } from "../../components/sheet/MenuSheet";
import type { VehicleHistory } from "../../services/vehicleHistoryService";
import { ChangeOwnerSheet } from "./ChangeOwnerSheet";
import { EditCustomerSheet } from "./EditCustomerSheet";
import { EditVehicleSheet } from "./EditVehicleSheet";

export type VehicleSheetKind =
  "menu" | "editVehicle" | "editCustomer" | "changeOwner";

interface Props {
  kind: VehicleSheetKind;
  history: VehicleHistory;
  onChangeSheet(kind: VehicleSheetKind | null): void;
}

export function VehicleSheet({
  kind,
  history: { vehicle, owner },
  onChangeSheet,
}: Props) {
  const closeSheet = () => onChangeSheet(null);
  const menuItems: MenuItem[] = [
    {
      icon: "car-sport",
      label: "Edit vehicle",
      description: "Registration, make, model, year and odometer",
      onPress: () => onChangeSheet("editVehicle"),
    },
    {
      icon: "person",
      label: "Edit customer",
      description: "Name, phone, e-mail and address",
      onPress: () => onChangeSheet("editCustomer"),
    },
    {
      icon: "swap-horizontal",
      label: "Change owner",
      description: "The history stays with the vehicle",
      onPress: () => onChangeSheet("changeOwner"),
    },
  ];
  switch (kind) {
    case "menu":
      return (
        <MenuSheet
          title={`Edit ${vehicle.registration}`}
          items={menuItems}
          onClose={closeSheet}
        />
      );
    case "editVehicle":
      return <EditVehicleSheet vehicle={vehicle} onClose={closeSheet} />;
    case "editCustomer":
      return <EditCustomerSheet customer={owner} onClose={closeSheet} />;
    case "changeOwner":
      return <ChangeOwnerSheet vehicle={vehicle} onClose={closeSheet} />;
  }
}
