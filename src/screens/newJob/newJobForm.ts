import { boolean, type InferType, object } from "yup";

import {
  buildCustomerSelection,
  createCustomerSelectionSchema,
} from "../../components/form/customerSelectionForm";
import { jobFieldsSchema } from "../../components/form/JobFields";
import {
  type CustomerValues,
  EMPTY_CUSTOMER_VALUES,
  EMPTY_VEHICLE_VALUES,
  getSelectedVehicleValues,
  type VehicleValues,
} from "../../components/form/vehicleAndCustomerValues";
import {
  createModelYearSchema,
  registrationSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import type { NewJob } from "../../services/newJobService";
import type { VehicleWithOwner } from "../../services/vehicleService";

export interface NewJobValues extends VehicleValues, CustomerValues {
  description: string;
  odometer: string;
  assignedMemberId: string | null;
}

const EMPTY_NEW_JOB_VALUES: NewJobValues = {
  ...EMPTY_VEHICLE_VALUES,
  ...EMPTY_CUSTOMER_VALUES,
  description: "",
  odometer: "",
  assignedMemberId: null,
};

export function getInitialValues(vehicle?: VehicleWithOwner): NewJobValues {
  return {
    ...EMPTY_NEW_JOB_VALUES,
    ...(vehicle && getSelectedVehicleValues(vehicle)),
  };
}

export function createNewJobSchema(country: string, currentYear: number) {
  return object({
    isVehicleSelected: boolean().required(),
    registration: registrationSchema,
    make: shortTextSchema,
    model: shortTextSchema,
    year: createModelYearSchema(currentYear),
  })
    .concat(createCustomerSelectionSchema(country))
    .concat(jobFieldsSchema);
}

export function buildNewJob(
  output: InferType<ReturnType<typeof createNewJobSchema>>,
): NewJob {
  const { registration, make, model, year } = output;
  return {
    vehicle: { registration, make, model, year },
    customer: buildCustomerSelection(output),
    description: output.description,
    odometer: output.odometer,
    assignedMemberId: output.assignedMemberId,
  };
}
