import {
  type Action,
  toggleDeletion,
  withEditableJob,
  withRecord,
} from "./Action";

const addRun = withEditableJob((job, { services, random }) =>
  services.replica.enqueueMutations({
    type: "dynoRun.create",
    recordId: random.generateUuid(),
    fields: {
      jobId: job.id,
      peakPowerKw: random.generateAmount(),
      peakTorqueNm: random.generateAmount(),
      atRpm: null,
      note: null,
      photoId: null,
    },
  }),
);

const editRun = withRecord("dynoRuns", ({ id }, { services, random }) =>
  services.replica.enqueueMutations({
    type: "dynoRun.update",
    recordId: id,
    fields: random.pickItem([
      { peakPowerKw: random.generateAmount() },
      { note: random.generateText() },
    ]),
  }),
);

export const DYNO_RUN_ACTIONS: Action[] = [
  { weight: 2, run: addRun },
  { weight: 2, run: editRun },
  { weight: 2, run: toggleDeletion("dynoRuns", "dynoRun") },
];
