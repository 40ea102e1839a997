import { boolean, type InferType, object, string } from "yup";

import { jobFieldsSchema } from "../../components/form/JobFields";
import {
  createModelYearSchema,
  createPhoneSchema,
  emailSchema,
  registrationSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import type { NewJob } from "../../services/newJobService";

export interface VehicleValues {
  /** True once the user has picked a suggested vehicle. */
  isVehicleSelected: boolean;
  registration: string;
  make: string;
  model: string;
  year: string;
}

export interface CustomerValues {
  /** Null until the user picks a suggested customer. */
  customerId: string | null;
  customerName: string;
  phone: string;
  email: string;
}

export interface NewJobValues extends VehicleValues, CustomerValues {
  description: string;
  odometer: string;
  assignedMemberId: string | null;
}

export const EMPTY_VEHICLE_VALUES: VehicleValues = {
  isVehicleSelected: false,
  registration: "",
  make: "",
  model: "",
  year: "",
};
export const EMPTY_CUSTOMER_VALUES: CustomerValues = {
  customerId: null,
  customerName: "",
  phone: "",
  email: "",
};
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
