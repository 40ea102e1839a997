import dayjs from "dayjs";
import { FormikProvider } from "formik";

import { ConnectionPill } from "../../components/ConnectionPill";
import { LoadErrorState } from "../../components/EmptyState";
import { FooterButton } from "../../components/FooterButton";
import { CustomerSection } from "../../components/form/CustomerSection";
import { DraftNotice } from "../../components/form/DraftNotice";
import { JobFields } from "../../components/form/JobFields";
import { OwnerChangeNotice } from "../../components/form/OwnerChangeNotice";
import { SubmitError } from "../../components/form/SubmitError";
import { VehicleSection } from "../../components/form/VehicleSection";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { Skeleton } from "../../components/Skeleton";
import { useShop } from "../../context/ShopProvider";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useJobActions } from "../../hooks/useJobs";
import { useVehicleHistory } from "../../hooks/useVehicles";
import type { VehicleWithOwner } from "../../services/vehicleService";
import type { ScreenProps } from "../../types/navigation";
import {
  buildNewJob,
  createNewJobSchema,
  getInitialValues,
} from "./newJobForm";

type NavigationProps = Pick<ScreenProps<"NewJob">, "navigation">;

export function NewJobScreen({ navigation, route }: ScreenProps<"NewJob">) {
  const vehicleId = route.params?.vehicleId;
  return vehicleId ? (
    <PrefilledNewJobForm navigation={navigation} vehicleId={vehicleId} />
  ) : (
    <NewJobForm navigation={navigation} />
  );
}

/** Waits for the vehicle, because the form reads its initial values once. */
function PrefilledNewJobForm({
  navigation,
  vehicleId,
}: NavigationProps & { vehicleId: string }) {
  const query = useVehicleHistory(vehicleId);
  if (query.data !== undefined)
    return <NewJobForm navigation={navigation} vehicle={query.data?.vehicle} />;
  return (
    <Screen>
      <NewJobHeader navigation={navigation} />
      <ScreenContent>
        {query.isError ? (
          <LoadErrorState onRetry={query.refetch} />
        ) : (
          <Skeleton />
        )}
      </ScreenContent>
    </Screen>
  );
}

function NewJobHeader({ navigation }: NavigationProps) {
  return (
    <ScreenHeader>
      <HeaderBar title="New job" onBack={navigation.goBack}>
        <ConnectionPill />
      </HeaderBar>
    </ScreenHeader>
  );
}

function NewJobForm({
  navigation,
  vehicle,
}: NavigationProps & { vehicle?: VehicleWithOwner }) {
  const shop = useShop();
  const { createJob } = useJobActions();
  const form = useDraftForm({
    draftKey: vehicle ? `job/new/${vehicle.id}` : "job/new",
    initialValues: getInitialValues(vehicle),
    schema: createNewJobSchema(shop.country, dayjs().year()),
    async onSubmit(output) {
      const jobId = await createJob(buildNewJob(output));
      navigation.replace("JobCard", { jobId });
    },
  });

  return (
    <Screen>
      <NewJobHeader navigation={navigation} />
      <FormikProvider value={form.formik}>
        <ScreenContent>
          {form.hasRestoredDraft && (
            <DraftNotice onDiscard={form.discardDraft} />
          )}
          <VehicleSection />
          <CustomerSection />
          <OwnerChangeNotice />
          <SectionCard icon="construct" title="Work">
            <SectionContent>
              <JobFields />
            </SectionContent>
          </SectionCard>
          <SubmitError />
        </ScreenContent>
      </FormikProvider>
      <ScreenFooter>
        <FooterButton
          label="Create job"
          isLoading={form.formik.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
