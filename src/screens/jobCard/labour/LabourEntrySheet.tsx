import { Banner } from "../../../components/Banner";
import { FieldRow } from "../../../components/form/FieldLayout";
import { MemberField } from "../../../components/form/MemberField";
import { TextField } from "../../../components/form/TextField";
import { FormSheet } from "../../../components/sheet/FormSheet";
import { useAdapters } from "../../../context/AdaptersContext";
import { useCurrentMember } from "../../../context/ShopProvider";
import { canEnterLabourForOthers } from "../../../domain/permissions";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useLabourActions } from "../../../hooks/useLabourEntries";
import type { Job, LabourEntry } from "../../../types/api";
import { pickChangedFields } from "../../../utils/changedFields";
import {
  calculateTotalMinutes,
  createLabourEntrySchema,
  getInitialValues,
} from "./labourEntryForm";
import { QuickDurations } from "./QuickDurations";

export function LabourEntrySheet({
  job,
  entry,
  onClose,
}: {
  job: Job;
  entry?: LabourEntry;
  onClose(): void;
}) {
  const { locale } = useAdapters().device;
  const member = useCurrentMember();
  const { addManualLabour, updateLabourEntry } = useLabourActions();
  const deleteLine = useDeleteLine("labourEntry", "Labour deleted");
  const isRunning = entry?.endedAt === null;
  const canChooseMember = !entry && canEnterLabourForOthers(member);
  const form = useDraftForm({
    draftKey: entry ? `labourEntry/${entry.id}` : `labourEntry/new/${job.id}`,
    initialValues: getInitialValues(
      entry,
      (canChooseMember && job.assignedMemberId) || member.id,
    ),
    schema: createLabourEntrySchema(locale, !isRunning),
    async onSubmit({ note, memberId, ...duration }) {
      const minutes = calculateTotalMinutes(duration.hours, duration.minutes);
      if (!entry)
        return addManualLabour({ jobId: job.id, memberId, minutes, note });
      const changes = pickChangedFields(entry, { minutes, note });
      if (changes) await updateLabourEntry(entry.id, changes);
    },
  });

  return (
    <FormSheet
      title={entry ? "Edit labour" : "Add labour"}
      form={form}
      submitLabel={entry ? "Save" : "Add labour"}
      deleteAction={
        entry && {
          label: "Delete labour",
          onDelete: () => deleteLine(entry.id),
        }
      }
      onClose={onClose}
    >
      {isRunning && (
        <Banner
          tone="success"
          icon="stopwatch"
          title="This timer is running"
          message="Entering a time stops it and records that time instead."
        />
      )}
      <QuickDurations />
      <FieldRow>
        <TextField
          name="hours"
          label="Hours"
          placeholder="0"
          inputMode="decimal"
        />
        <TextField
          name="minutes"
          label="Minutes"
          placeholder="0"
          inputMode="numeric"
        />
      </FieldRow>
      <TextField name="note" label="Work done" placeholder="Optional" />
      {canChooseMember && <MemberField name="memberId" label="Done by" />}
    </FormSheet>
  );
}
