import dayjs from "dayjs";
import { object } from "yup";

import { Banner } from "../../components/Banner";
import { FieldRow } from "../../components/form/FieldLayout";
import { TextField } from "../../components/form/TextField";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useShop } from "../../context/ShopProvider";
import {
  createModelYearSchema,
  odometerSchema,
  registrationSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import { normaliseRegistration } from "../../domain/registration";
import { useDraftForm } from "../../hooks/useDraftForm";
import {
  useVehicleActions,
  useVehicleSuggestions,
} from "../../hooks/useVehicles";
import type { Vehicle } from "../../types/api";

function createVehicleSchema(currentYear: number) {
  return object({
    registration: registrationSchema,
    make: shortTextSchema,
    model: shortTextSchema,
    year: createModelYearSchema(currentYear),
    odometer: odometerSchema,
  });
}

export function EditVehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose(): void;
}) {
  const { distanceUnit } = useShop();
  const { updateVehicle } = useVehicleActions();
  const form = useDraftForm({
    draftKey: `vehicle/${vehicle.id}`,
    initialValues: {
      registration: vehicle.registration,
      make: vehicle.make ?? "",
      model: vehicle.model ?? "",
      year: String(vehicle.year ?? ""),
      odometer: String(vehicle.odometer ?? ""),
    },
    schema: createVehicleSchema(dayjs().year()),
    async onSubmit(_, changes) {
      if (changes) await updateVehicle(vehicle, changes);
    },
  });
  const registration = normaliseRegistration(form.formik.values.registration);
  const [suggestion] = useVehicleSuggestions(registration);
  const isRegistrationInUse =
    registration !== vehicle.registration &&
    registration === suggestion?.registration;

  return (
    <FormSheet
      title="Edit vehicle"
      form={form}
      submitLabel={isRegistrationInUse ? "Save and join histories" : "Save"}
      onClose={onClose}
    >
      <TextField
        name="registration"
        label="Registration"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isRegistrationInUse && (
        <Banner
          tone="warning"
          icon="git-merge"
          title={`${registration} is already here, owned by ${suggestion.customerName}`}
          message="Saving joins the two histories into one. This can’t be undone."
        />
      )}
      <FieldRow>
        <TextField name="make" label="Make" autoCapitalize="words" />
        <TextField
          name="model"
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <TextField name="year" label="Year" inputMode="numeric" />
        <TextField
          name="odometer"
          label={`Odometer (${distanceUnit})`}
          inputMode="numeric"
        />
      </FieldRow>
    </FormSheet>
  );
}
