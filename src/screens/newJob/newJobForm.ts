import { boolean, type InferType, object, string } from "yup";

import { jobFieldsSchema } from "../../components/form/JobFields";
import {
  type CustomerValues,
  EMPTY_CUSTOMER_VALUES,
  EMPTY_VEHICLE_VALUES,
  type VehicleValues,
} from "../../components/form/vehicleAndCustomerValues";
import {
  createModelYearSchema,
  createPhoneSchema,
  emailSchema,
  registrationSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import type { NewJob } from "../../services/newJobService";

export interface NewJobValues extends VehicleValues, CustomerValues {
  description: string;
  odometer: string;
  assignedMemberId: string | null;
}

export const EMPTY_NEW_JOB_VALUES: NewJobValues = {
  ...EMPTY_VEHICLE_VALUES,
  ...EMPTY_CUSTOMER_VALUES,
  description: "",
  odometer: "",
  assignedMemberId: null,
};

export function createNewJobSchema(country: string, currentYear: number) {
  return object({
    isVehicleSelected: boolean().required(),
    registration: registrationSchema,
    make: shortTextSchema,
    model: shortTextSchema,
    year: createModelYearSchema(currentYear),
    customerId: string().nullable().defined(),
    customerName: shortTextSchema.required("Enter the customer’s name."),
    phone: createPhoneSchema(country),
    email: emailSchema,
  }).concat(jobFieldsSchema);
}

export function buildNewJob(
  output: InferType<ReturnType<typeof createNewJobSchema>>,
): NewJob {
  const {
    registration,
    make,
    model,
    year,
    customerId,
    customerName,
    phone,
    email,
  } = output;
  return {
    vehicle: { registration, make, model, year },
    customer: customerId
      ? { id: customerId }
      : { name: customerName, phone, email, address: null },
    description: output.description,
    odometer: output.odometer,
    assignedMemberId: output.assignedMemberId,
  };
}
