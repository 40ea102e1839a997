import { useRef, useState } from "react";
import { AccessibilityInfo, type TextInput } from "react-native";

import { Banner } from "../../../components/Banner";
import { FooterButton } from "../../../components/FooterButton";
import { FieldRow } from "../../../components/form/FieldLayout";
import { TextField } from "../../../components/form/TextField";
import { FormSheet } from "../../../components/sheet/FormSheet";
import { useAdapters } from "../../../context/AdaptersContext";
import { useCurrentMember } from "../../../context/ShopProvider";
import { canDeletePartLine } from "../../../domain/permissions";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { usePartLineActions } from "../../../hooks/usePartLines";
import type { PartLine } from "../../../types/api";
import { CatalogueMatches } from "./CatalogueMatches";
import { createPartLineSchema, getInitialValues } from "./partLineForm";
import { PartSuggestions } from "./PartSuggestions";
import { QuantityField } from "./QuantityField";
import { UnitPriceField } from "./UnitPriceField";

export function PartLineSheet({
  jobId,
  line,
  onClose,
}: {
  jobId: string;
  line?: PartLine;
  onClose(): void;
}) {
  const { device, haptics } = useAdapters();
  const member = useCurrentMember();
  const { addPartLine, updatePartLine } = usePartLineActions();
  const deleteLine = useDeleteLine("partLine", "Part deleted");
  const descriptionRef = useRef<TextInput>(null);
  // Shown in the sheet, which covers both the card and any toast.
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const form = useDraftForm({
    draftKey: line ? `partLine/${line.id}` : `partLine/new/${jobId}`,
    initialValues: getInitialValues(line, device.locale),
    schema: createPartLineSchema(device.locale),
    async onSubmit(fields, changes) {
      if (!line) await addPartLine({ jobId, ...fields });
      else if (changes) await updatePartLine(line.id, changes);
    },
  });

  async function submitAndResetForm(): Promise<void> {
    const { qty, description } = form.formik.values;
    if (!(await form.submitForm())) return;
    const message = `Added ${qty}× ${description.trim()}`;
    setConfirmation(message);
    AccessibilityInfo.announceForAccessibility(message);
    haptics.playFeedback("success");
    form.discardDraft();
    descriptionRef.current?.focus();
  }

  return (
    <FormSheet
      title={line ? "Edit part" : "Add part"}
      form={form}
      submitLabel={line ? "Save" : "Add part"}
      secondaryAction={
        !line && (
          <FooterButton
            variant="secondary"
            label="Add another"
            onPress={submitAndResetForm}
          />
        )
      }
      deleteAction={
        line && canDeletePartLine(member, line)
          ? { label: "Delete part", onDelete: () => deleteLine(line.id) }
          : undefined
      }
      onClose={onClose}
    >
      {confirmation && (
        <Banner tone="success" icon="checkmark-circle" title={confirmation} />
      )}
      <TextField
        ref={descriptionRef}
        name="description"
        label="Description"
        autoFocus={!line}
      />
      {!line && <PartSuggestions jobId={jobId} />}
      {!line && <CatalogueMatches />}
      <FieldRow>
        <TextField
          name="partNo"
          label="Part number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <QuantityField name="qty" />
      </FieldRow>
      <UnitPriceField savedPrice={line?.unitPrice ?? null} />
    </FormSheet>
  );
}
