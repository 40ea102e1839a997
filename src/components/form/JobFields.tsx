import { object, string } from "yup";

import { useShop } from "../../context/ShopProvider";
import { longTextSchema, odometerSchema } from "../../domain/fieldSchemas";
import { MemberField } from "./MemberField";
import { TextField } from "./TextField";

export const jobFieldsSchema = object({
  description: longTextSchema.required("Say what needs doing."),
  odometer: odometerSchema,
  assignedMemberId: string().nullable().defined(),
});

/** The fields that creating and editing a job share. */
export function JobFields() {
  const { distanceUnit } = useShop();
  return (
    <>
      <TextField name="description" label="What needs doing" multiline />
      <TextField
        name="odometer"
        label={`Odometer (${distanceUnit})`}
        placeholder="Optional"
        inputMode="numeric"
      />
      <MemberField name="assignedMemberId" label="Mechanic" isOptional />
    </>
  );
}
