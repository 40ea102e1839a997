import Big from "big.js";

import type { DynoRun, Member, Shop } from "../types/api";
import { hasRole } from "./permissions";

/** The `runNo` of a run that the server has not numbered yet. */
export const UNASSIGNED_RUN_NO = 0;

export const DISPLAY_DECIMAL_PLACES = 1;
// Enough for every displayed value to survive a round trip through kW or Nm.
const STORED_DECIMAL_PLACES = 3;

export interface DisplayUnit {
  symbol: string;
  /** One of this unit in the stored unit, kW or Nm. */
  conversionFactor: string;
}

export interface DynoUnits {
  power: DisplayUnit;
  torque: DisplayUnit;
}

export const DYNO_UNITS: Record<Shop["powerUnit"], DynoUnits> = {
  kw: {
    power: { symbol: "kW", conversionFactor: "1" },
    torque: { symbol: "Nm", conversionFactor: "1" },
  },
  hp: {
    power: { symbol: "hp", conversionFactor: "0.745699872" },
    torque: { symbol: "lb-ft", conversionFactor: "1.355817948" },
  },
};

export function convertToDisplayUnit(
  storedValue: string,
  unit: DisplayUnit,
): string {
  return Big(storedValue)
    .div(unit.conversionFactor)
    .round(DISPLAY_DECIMAL_PLACES)
    .toFixed();
}

export function convertToStoredUnit(
  displayValue: string,
  unit: DisplayUnit,
): string {
  return Big(displayValue)
    .times(unit.conversionFactor)
    .round(STORED_DECIMAL_PLACES)
    .toFixed();
}

/** Subtracts the rounded values, so that the gain agrees with the displayed peaks. */
export function calculatePowerGain(
  firstRun: DynoRun,
  run: DynoRun,
  unit: DisplayUnit,
): number {
  return Big(convertToDisplayUnit(run.peakPowerKw, unit))
    .minus(convertToDisplayUnit(firstRun.peakPowerKw, unit))
    .toNumber();
}

export function getRunName({ runNo }: Pick<DynoRun, "runNo">): string {
  return runNo === UNASSIGNED_RUN_NO ? "New run" : `Run ${runNo}`;
}

export function canDeleteDynoRun(member: Member, run: DynoRun): boolean {
  return run.createdBy === member.id || hasRole(member, "admin");
}
