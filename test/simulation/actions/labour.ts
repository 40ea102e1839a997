import {
  addManualLabour,
  updateLabourEntry,
} from "../../../src/services/labourService";
import { startTimer, stopTimer } from "../../../src/services/timerService";
import {
  type Action,
  toggleDeletion,
  withEditableJob,
  withRecord,
} from "./Action";

const startOwnTimer = withEditableJob((job, { services }) =>
  startTimer(services, job.id),
);

const stopOwnTimer = withRecord(
  "labourEntries",
  (timer, { services }) => stopTimer(services, timer),
  (entry, memberId) => entry.memberId === memberId && !entry.endedAt,
);

const addLabour = withEditableJob((job, { services, random }) =>
  addManualLabour(services, {
    jobId: job.id,
    memberId: services.memberId,
    minutes: random.generateInteger(1, 240),
    note: null,
  }),
);

const correctLabour = withRecord(
  "labourEntries",
  ({ id }, { services, random }) =>
    updateLabourEntry(
      services,
      id,
      random.pickItem([
        { minutes: random.generateInteger(1, 240) },
        { note: random.generateText() },
      ]),
    ),
  (entry, memberId) => entry.memberId === memberId && !entry.deletedAt,
);

export const LABOUR_ACTIONS: Action[] = [
  { weight: 6, run: startOwnTimer },
  { weight: 3, run: stopOwnTimer },
  { weight: 2, run: addLabour },
  { weight: 2, run: correctLabour },
  { weight: 2, run: toggleDeletion("labourEntries", "labourEntry") },
];
