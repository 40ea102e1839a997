/** The form values that `VehicleSection` and `CustomerSection` edit. */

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
