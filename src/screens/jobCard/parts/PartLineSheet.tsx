import { object } from "yup";

import { FieldRow } from "../../../components/form/FieldLayout";
import { ReadOnlyField } from "../../../components/form/ReadOnlyField";
import { TextField } from "../../../components/form/TextField";
import { FormSheet } from "../../../components/sheet/FormSheet";
import { useAdapters } from "../../../context/AdaptersContext";
import { useCurrentMember, useFormatters } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import {
  createMoneySchema,
  createQuantitySchema,
  shortTextSchema,
} from "../../../domain/fieldSchemas";
import { canDeletePartLine, canSetPrice } from "../../../domain/permissions";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { usePartLineActions } from "../../../hooks/usePartLines";
import type { PartLine } from "../../../types/api";
import { joinDetails } from "../../../utils/formatText";
import { QuantityField } from "./QuantityField";

function createPartLineSchema(locale: string) {
  return object({
    description: shortTextSchema.required("Say what the part is."),
    partNo: shortTextSchema,
    qty: createQuantitySchema(locale).required("Enter a quantity."),
    unitPrice: createMoneySchema(locale),
  });
}

export function PartLineSheet({
  jobId,
  line,
  onClose,
}: {
  jobId: string;
  line?: PartLine;
  onClose(): void;
}) {
  const { locale } = useAdapters().device;
  const member = useCurrentMember();
  const { formatMoney } = useFormatters();
  const { addPartLine, updatePartLine } = usePartLineActions();
  const deleteLine = useDeleteLine("partLine", "Part deleted");
  const form = useDraftForm({
    draftKey: line ? `partLine/${line.id}` : `partLine/new/${jobId}`,
    initialValues: {
      description: line?.description ?? "",
      partNo: line?.partNo ?? "",
      qty: formatDecimalInput(line?.qty ?? "1", locale),
      unitPrice: formatDecimalInput(line?.unitPrice ?? "", locale),
    },
    schema: createPartLineSchema(locale),
    async onSubmit(fields, changes) {
      if (!line) await addPartLine({ jobId, ...fields });
      else if (changes) await updatePartLine(line.id, changes);
    },
  });

  return (
    <FormSheet
      title={line ? "Edit part" : "Add part"}
      form={form}
      submitLabel={line ? "Save" : "Add part"}
      deleteAction={
        line && canDeletePartLine(member, line)
          ? { label: "Delete part", onDelete: () => deleteLine(line.id) }
          : undefined
      }
      onClose={onClose}
    >
      <TextField name="description" label="Description" autoFocus={!line} />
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
      {canSetPrice(member) ? (
        <TextField
          name="unitPrice"
          label="Unit price"
          placeholder="Price it now or later"
          hint="Each, before tax"
          inputMode="decimal"
        />
      ) : (
        <ReadOnlyField
          label="Unit price"
          value={joinDetails(
            line?.unitPrice && formatMoney(line.unitPrice),
            "Set by the front desk",
          )}
        />
      )}
    </FormSheet>
  );
}
