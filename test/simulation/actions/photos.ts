import { type Action, toggleDeletion, withEditableJob } from "./Action";

/** Adds only the record: files are uploaded outside sync. */
const addPhoto = withEditableJob((job, { services, random }) =>
  services.replica.enqueueMutations({
    type: "photo.create",
    recordId: random.generateUuid(),
    fields: { jobId: job.id, takenAt: services.clock.getTimestamp() },
  }),
);

export const PHOTO_ACTIONS: Action[] = [
  { weight: 2, run: addPhoto },
  { weight: 2, run: toggleDeletion("photos", "photo") },
];
