import { FieldRow } from "../../../components/form/FieldLayout";
import { TextField } from "../../../components/form/TextField";
import { FormSheet } from "../../../components/sheet/FormSheet";
import { useAdapters } from "../../../context/AdaptersContext";
import { useCurrentMember } from "../../../context/ShopProvider";
import { canDeleteDynoRun } from "../../../domain/dyno";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useDynoRunActions, useDynoUnits } from "../../../hooks/useDynoRuns";
import { usePhotos } from "../../../hooks/usePhotos";
import type { DynoRun } from "../../../types/api";
import {
  buildDynoRunFields,
  buildDynoRunPatch,
  createDynoRunSchema,
  getInitialValues,
  unlinkMissingPhoto,
} from "./dynoRunForm";
import { GraphPhotoField } from "./GraphPhotoField";

interface Props {
  jobId: string;
  run?: DynoRun;
  onClose(): void;
}

export function DynoRunSheet({ jobId, run, onClose }: Props) {
  const { locale } = useAdapters().device;
  const member = useCurrentMember();
  const units = useDynoUnits();
  const { data: photos = [] } = usePhotos(jobId);
  const { addDynoRun, updateDynoRun } = useDynoRunActions();
  const deleteLine = useDeleteLine("dynoRun", "Dyno run deleted");
  const form = useDraftForm({
    draftKey: run ? `dynoRun/${run.id}` : `dynoRun/new/${jobId}`,
    initialValues: getInitialValues(run, locale, units),
    schema: createDynoRunSchema(locale, units),
    async onSubmit(output, changes) {
      if (!run) {
        const fields = buildDynoRunFields(jobId, output, units);
        await addDynoRun(unlinkMissingPhoto(fields, photos));
      } else if (changes) {
        const patch = buildDynoRunPatch(changes, units);
        await updateDynoRun(run.id, unlinkMissingPhoto(patch, photos));
      }
    },
  });

  return (
    <FormSheet
      title={run ? "Edit dyno run" : "Add dyno run"}
      form={form}
      submitLabel={run ? "Save" : "Add run"}
      deleteAction={
        run && canDeleteDynoRun(member, run)
          ? { label: "Delete dyno run", onDelete: () => deleteLine(run.id) }
          : undefined
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          name="peakPower"
          label={`Peak power (${units.power.symbol})`}
          inputMode="decimal"
          autoFocus={!run}
        />
        <TextField
          name="peakTorque"
          label={`Peak torque (${units.torque.symbol})`}
          inputMode="decimal"
        />
      </FieldRow>
      <TextField
        name="atRpm"
        label="RPM at peak power"
        placeholder="Optional"
        inputMode="numeric"
      />
      <TextField
        name="note"
        label="Note"
        placeholder="What changed for this run"
      />
      <GraphPhotoField name="photoId" jobId={jobId} />
    </FormSheet>
  );
}
