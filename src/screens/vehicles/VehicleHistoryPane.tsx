import { useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "../../components/EmptyState";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from "../../components/FloatingButton";
import { QueryContent } from "../../components/QueryContent";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useCurrentMember } from "../../context/ShopProvider";
import { canCreateJob, canEditVehicle } from "../../domain/permissions";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useStartNewJob } from "../../hooks/useStartNewJob";
import { useVehicleHistory } from "../../hooks/useVehicles";
import { JobTimeline } from "./JobTimeline";
import { OwnerCard } from "./OwnerCard";
import { VehicleHeader } from "./VehicleHeader";
import { VehicleSheet, type VehicleSheetKind } from "./VehicleSheet";

interface Props {
  vehicleId: string;
  /** Absent beside the vehicle list. */
  onBack?(): void;
}

export function VehicleHistoryPane({ vehicleId, onBack }: Props) {
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const query = useVehicleHistory(vehicleId);
  const startNewJob = useStartNewJob(vehicleId);
  const [sheetKind, setSheetKind] = useState<VehicleSheetKind | null>(null);
  const history = query.data;

  if (!history) {
    return (
      <Screen>
        <ScreenHeader isBesideList={!onBack}>
          <HeaderBar title="Vehicle history" onBack={onBack} />
        </ScreenHeader>
        <ScreenContent>
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="car-sport-outline"
                title="This vehicle is no longer here"
                message="It could not be saved. Create a job to add it again."
              />
            )}
          </QueryContent>
        </ScreenContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <VehicleHeader
        history={history}
        onBack={onBack}
        onEdit={
          !isReadOnly && canEditVehicle(member)
            ? () => setSheetKind("menu")
            : undefined
        }
      />
      <ScreenContent contentContainerStyle={styles.content}>
        <ReadOnlyBanner />
        <JobTimeline jobs={history.jobs} ownerId={history.owner.id} />
        <OwnerCard owner={history.owner} />
      </ScreenContent>
      {!isReadOnly && canCreateJob(member) && (
        <FloatingButton label="New job" onPress={startNewJob} />
      )}
      {sheetKind && (
        <VehicleSheet
          kind={sheetKind}
          history={history}
          onChangeSheet={setSheetKind}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
