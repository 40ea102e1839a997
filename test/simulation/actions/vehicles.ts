import { type Action, FRONT_DESK_ROLES, withRecord } from "./Action";

const editVehicle = withRecord("vehicles", ({ id }, { services, random }) =>
  services.replica.enqueueMutations({
    type: "vehicle.update",
    recordId: id,
    fields: random.pickItem([
      { registration: random.generateText() },
      { odometer: random.generateInteger(1, 400_000) },
    ]),
  }),
);

export const VEHICLE_ACTIONS: Action[] = [
  { weight: 2, roles: FRONT_DESK_ROLES, run: editVehicle },
];
