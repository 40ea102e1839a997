import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { VehicleHistoryPane } from "../screens/vehicles/VehicleHistoryPane";
import { VehiclesScreen } from "../screens/vehicles/VehiclesScreen";
import type { AppRouteParams } from "../types/navigation";

type VehiclesRouteParams = {
  VehicleList: undefined;
  VehicleHistory: AppRouteParams["VehicleHistory"];
};

const Stack = createNativeStackNavigator<VehiclesRouteParams>();

/** Handles `VehicleHistory` before the root stack does, so that the tab bar stays visible. */
export function VehiclesNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="VehicleList" component={VehiclesScreen} />
      <Stack.Screen name="VehicleHistory">
        {({ navigation, route }) => (
          <VehicleHistoryPane
            vehicleId={route.params.vehicleId}
            onBack={navigation.goBack}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
