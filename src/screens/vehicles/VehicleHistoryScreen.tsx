import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "../../types/navigation";
import { TimerBar } from "../timer/TimerBar";
import { VehicleHistoryPane } from "./VehicleHistoryPane";

export function VehicleHistoryScreen({
  navigation,
  route,
}: ScreenProps<"VehicleHistory">) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <VehicleHistoryPane
        vehicleId={route.params.vehicleId}
        onBack={navigation.goBack}
      />
      <TimerBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
