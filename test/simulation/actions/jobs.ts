import {
  completeJob,
  deleteJob,
  reopenJob,
  updateJob,
} from "../../../src/services/jobService";
import {
  type Action,
  type ActionContext,
  ADMIN_ROLES,
  FRONT_DESK_ROLES,
  withEditableJob,
  withRecord,
} from "./Action";

function createJobCard({ services, random }: ActionContext): Promise<void> {
  const customerId = random.generateUuid();
  const vehicleId = random.generateUuid();
  return services.replica.enqueueMutations(
    {
      type: "customer.create",
      recordId: customerId,
      fields: {
        name: random.generateText(),
        phone: null,
        email: null,
        address: null,
      },
    },
    {
      type: "vehicle.create",
      recordId: vehicleId,
      fields: {
        customerId,
        registration: random.generateText(),
        make: null,
        model: null,
        year: null,
        odometer: null,
      },
    },
    {
      type: "job.create",
      recordId: random.generateUuid(),
      fields: {
        customerId,
        vehicleId,
        description: random.generateText(),
        assignedMemberId: null,
        odometer: null,
      },
    },
  );
}

const editJobCard = withEditableJob(({ id }, { services, random }) =>
  updateJob(
    services,
    id,
    random.pickItem([
      { description: random.generateText() },
      { assignedMemberId: services.memberId },
    ]),
  ),
);

const completeJobCard = withRecord(
  "jobs",
  ({ id }, { services }) => completeJob(services, id),
  (job) => !job.deletedAt && job.status === "open",
);

const reopenJobCard = withRecord(
  "jobs",
  ({ id }, { services }) => reopenJob(services, id),
  (job) => !job.deletedAt && job.status === "complete",
);

const deleteJobCard = withEditableJob(({ id }, { services }) =>
  deleteJob(services, id),
);

export const CREATE_JOB_ACTION: Action = {
  weight: 4,
  roles: FRONT_DESK_ROLES,
  run: createJobCard,
};

export const JOB_ACTIONS: Action[] = [
  CREATE_JOB_ACTION,
  { weight: 4, run: editJobCard },
  { weight: 2, run: completeJobCard },
  { weight: 2, roles: FRONT_DESK_ROLES, run: reopenJobCard },
  { weight: 1, roles: ADMIN_ROLES, run: deleteJobCard },
];
