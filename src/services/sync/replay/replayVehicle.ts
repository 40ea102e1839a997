import type { MutationOf, Vehicle } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayVehicle(
  vehicle: Vehicle | null,
  mutation: MutationOf<"vehicle">,
  author: Author,
): Vehicle | null {
  switch (mutation.type) {
    case "vehicle.create":
      return (
        vehicle ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
        }
      );
    case "vehicle.update":
      return vehicle && { ...vehicle, ...mutation.fields };
  }
}
