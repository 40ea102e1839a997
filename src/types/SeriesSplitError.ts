/** Why a new series cannot replace a series from one occurrence on. */
export type SplitConflict =
  | "clampedMonthDay"
  | "earlierOccurrence"
  | "convertedOccurrence"
  | "deletedOccurrence";

export class SeriesSplitError extends Error {
  constructor(readonly conflict: SplitConflict) {
    super(`The series cannot be split: conflict=${conflict}`);
    this.name = "SeriesSplitError";
  }
}
