import { JobFields, jobFieldsSchema } from "../../components/form/JobFields";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useJobActions } from "../../hooks/useJobs";
import type { Job } from "../../types/api";

export function EditJobSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const { updateJob } = useJobActions();
  const form = useDraftForm({
    draftKey: `job/${job.id}`,
    initialValues: {
      description: job.description,
      odometer: String(job.odometer ?? ""),
      assignedMemberId: job.assignedMemberId,
    },
    schema: jobFieldsSchema,
    async onSubmit(_, changes) {
      if (changes) await updateJob(job.id, changes);
    },
  });
  return (
    <FormSheet
      title="Edit job"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <JobFields />
    </FormSheet>
  );
}
