import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { NoSelectionPane } from "../../components/NoSelectionPane";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { SplitView } from "../../components/SplitView";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { VehicleHistoryPane } from "./VehicleHistoryPane";
import { VehicleList } from "./VehicleList";

export function VehiclesScreen() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [searchText, setSearchText] = useState("");
  const [selectedVehicleId, setSelectedVehicleId] = useState<string | null>(
    null,
  );

  function openVehicle(vehicleId: string): void {
    Keyboard.dismiss();
    if (isWide) setSelectedVehicleId(vehicleId);
    else navigation.navigate("VehicleHistory", { vehicleId });
  }

  return (
    <SplitView
      list={
        <Screen>
          <ScreenHeader>
            <ShopHeaderTitle title="Vehicles" />
            <SearchField
              accessibilityLabel="Search vehicles"
              placeholder="Registration, name or phone"
              value={searchText}
              onChangeText={setSearchText}
            />
          </ScreenHeader>
          <VehicleList
            searchText={searchText}
            selectedVehicleId={isWide ? selectedVehicleId : null}
            onOpenVehicle={openVehicle}
          />
        </Screen>
      }
      detail={
        selectedVehicleId ? (
          <VehicleHistoryPane
            key={selectedVehicleId}
            vehicleId={selectedVehicleId}
          />
        ) : (
          <NoSelectionPane
            icon="car-sport-outline"
            title="Choose a vehicle"
            message="Its owner and every job it has had appear here."
          />
        )
      }
    />
  );
}
