import {
  addPartLine,
  updatePartLine,
} from "../../../src/services/partLineService";
import {
  type Action,
  FRONT_DESK_ROLES,
  toggleDeletion,
  withEditableJob,
  withRecord,
} from "./Action";

function addPart({ isPriced }: { isPriced: boolean }): Action["run"] {
  return withEditableJob((job, { services, random }) =>
    addPartLine(services, {
      jobId: job.id,
      description: random.generateText(),
      partNo: null,
      qty: random.pickItem(["1", "4", "0.5"]),
      unitPrice: isPriced ? random.generateAmount() : null,
    }),
  );
}

const editPart = withRecord("partLines", ({ id }, { services, random }) =>
  updatePartLine(
    services,
    id,
    random.pickItem([
      { description: random.generateText() },
      { qty: random.generateAmount() },
    ]),
  ),
);

const pricePart = withRecord("partLines", ({ id }, { services, random }) =>
  updatePartLine(services, id, { unitPrice: random.generateAmount() }),
);

export const PART_ACTIONS: Action[] = [
  { weight: 2, roles: ["mechanic"], run: addPart({ isPriced: false }) },
  { weight: 6, roles: FRONT_DESK_ROLES, run: addPart({ isPriced: true }) },
  { weight: 4, run: editPart },
  { weight: 2, roles: FRONT_DESK_ROLES, run: pricePart },
  { weight: 3, run: toggleDeletion("partLines", "partLine") },
];
