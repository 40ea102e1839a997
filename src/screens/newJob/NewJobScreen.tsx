import dayjs from "dayjs";
import { FormikProvider } from "formik";

import { ConnectionPill } from "../../components/ConnectionPill";
import { FooterButton } from "../../components/FooterButton";
import { DraftNotice } from "../../components/form/DraftNotice";
import { JobFields } from "../../components/form/JobFields";
import { SubmitError } from "../../components/form/SubmitError";
import { VehicleSection } from "../../components/form/VehicleSection";
import { CustomerSection } from "../../components/form/CustomerSection";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useShop } from "../../context/ShopProvider";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useJobActions } from "../../hooks/useJobs";
import type { ScreenProps } from "../../types/navigation";
import {
  buildNewJob,
  createNewJobSchema,
  EMPTY_NEW_JOB_VALUES,
} from "./newJobForm";

export function NewJobScreen({ navigation }: ScreenProps<"NewJob">) {
  const shop = useShop();
  const { createJob } = useJobActions();
  const form = useDraftForm({
    draftKey: "job/new",
    initialValues: EMPTY_NEW_JOB_VALUES,
    schema: createNewJobSchema(shop.country, dayjs().year()),
    async onSubmit(output) {
      const jobId = await createJob(buildNewJob(output));
      navigation.replace("JobCard", { jobId });
    },
  });

  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="New job" onBack={navigation.goBack}>
          <ConnectionPill />
        </HeaderBar>
      </ScreenHeader>
      <FormikProvider value={form.formik}>
        <ScreenContent>
          {form.hasRestoredDraft && (
            <DraftNotice onDiscard={form.discardDraft} />
          )}
          <VehicleSection />
          <CustomerSection />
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
