import type { DynoRun, Job } from "../../src/types/api";
import { buildLineFields } from "./jobLines";

export function buildDynoRun(
  job: Job,
  overrides: Partial<DynoRun> = {},
): DynoRun {
  return {
    ...buildLineFields(job),
    runNo: 1,
    peakPowerKw: "168",
    peakTorqueNm: "342",
    atRpm: null,
    note: null,
    photoId: null,
    ...overrides,
  };
}
