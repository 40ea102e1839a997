import Big from "big.js";
import { object, string } from "yup";

import { formatDecimalInput } from "../../../domain/decimalInput";
import {
  convertToDisplayUnit,
  convertToStoredUnit,
  DISPLAY_DECIMAL_PLACES,
  type DisplayUnit,
  type DynoUnits,
} from "../../../domain/dyno";
import {
  createDecimalSchema,
  shortTextSchema,
  wholeNumberSchema,
} from "../../../domain/fieldSchemas";
import type { FormSchema } from "../../../hooks/useValidatedForm";
import type { DynoRun, Photo, Schemas } from "../../../types/api";

// The limits of the server's schema.
const MAX_POWER_KW = 3000;
const MAX_TORQUE_NM = 10_000;
const MIN_RPM = 100;
const MAX_RPM = 25_000;

export interface DynoRunValues {
  peakPower: string;
  peakTorque: string;
  atRpm: string;
  note: string;
  photoId: string | null;
}

/** `peakPower` and `peakTorque` are in the shop's units. */
interface DynoRunOutput extends Pick<DynoRun, "atRpm" | "note" | "photoId"> {
  peakPower: string;
  peakTorque: string;
}

function createPeakSchema(
  locale: string,
  maxStoredValue: number,
  unit: DisplayUnit,
) {
  return createDecimalSchema(locale, {
    max: Big(maxStoredValue)
      .div(unit.conversionFactor)
      .toFixed(0, Big.roundDown),
    maxDecimalPlaces: DISPLAY_DECIMAL_PLACES,
    isZeroAllowed: false,
  });
}

export function createDynoRunSchema(
  locale: string,
  units: DynoUnits,
): FormSchema<DynoRunOutput> {
  const rpmMessage = `Enter an engine speed from ${MIN_RPM} to ${MAX_RPM} rpm.`;
  return object({
    peakPower: createPeakSchema(locale, MAX_POWER_KW, units.power).required(
      "Enter the peak power.",
    ),
    peakTorque: createPeakSchema(locale, MAX_TORQUE_NM, units.torque).required(
      "Enter the peak torque.",
    ),
    atRpm: wholeNumberSchema.min(MIN_RPM, rpmMessage).max(MAX_RPM, rpmMessage),
    note: shortTextSchema,
    photoId: string().nullable().defined(),
  });
}

export function getInitialValues(
  run: DynoRun | undefined,
  locale: string,
  units: DynoUnits,
): DynoRunValues {
  const formatPeak = (storedValue: string, unit: DisplayUnit) =>
    formatDecimalInput(convertToDisplayUnit(storedValue, unit), locale);
  return {
    peakPower: run ? formatPeak(run.peakPowerKw, units.power) : "",
    peakTorque: run ? formatPeak(run.peakTorqueNm, units.torque) : "",
    atRpm: String(run?.atRpm ?? ""),
    note: run?.note ?? "",
    photoId: run?.photoId ?? null,
  };
}

export function buildDynoRunFields(
  jobId: string,
  { peakPower, peakTorque, ...fields }: DynoRunOutput,
  units: DynoUnits,
): Schemas["DynoRunFields"] {
  return {
    ...fields,
    jobId,
    peakPowerKw: convertToStoredUnit(peakPower, units.power),
    peakTorqueNm: convertToStoredUnit(peakTorque, units.torque),
  };
}

export function buildDynoRunPatch(
  { peakPower, peakTorque, ...fields }: Partial<DynoRunOutput>,
  units: DynoUnits,
): Schemas["DynoRunPatch"] {
  const patch: Schemas["DynoRunPatch"] = fields;
  if (peakPower)
    patch.peakPowerKw = convertToStoredUnit(peakPower, units.power);
  if (peakTorque)
    patch.peakTorqueNm = convertToStoredUnit(peakTorque, units.torque);
  return patch;
}

/** A draft can refer to a rejected photo, which would make the server reject the run too. */
export function unlinkMissingPhoto<Fields extends Schemas["DynoRunPatch"]>(
  fields: Fields,
  photos: readonly Photo[],
): Fields {
  const isMissing =
    fields.photoId && !photos.some(({ id }) => id === fields.photoId);
  return isMissing ? { ...fields, photoId: null } : fields;
}
