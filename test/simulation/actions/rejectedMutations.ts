import {
  dismissRejectedMutations,
  listRejectedMutations,
  retryRejectedMutations,
} from "../../../src/services/rejectedMutationService";
import { type Action, type ActionContext, MAX_INPUT_DELAY_MS } from "./Action";

async function retryRejections({
  services,
  random,
  writeLog,
}: ActionContext): Promise<void> {
  const rejections = await listRejectedMutations(services);
  if (rejections.length === 0) return;
  await random.waitUpTo(MAX_INPUT_DELAY_MS);
  // A crash can interrupt a dismissal, which leaves the mutation listed.
  rejections.forEach(({ id }) => writeLog.dismissedMutationsById.delete(id));
  await retryRejectedMutations(services, rejections);
}

async function dismissRejection({
  services,
  random,
  writeLog,
}: ActionContext): Promise<void> {
  const [rejection] = await listRejectedMutations(services);
  if (!rejection) return;
  await random.waitUpTo(MAX_INPUT_DELAY_MS);
  writeLog.dismissedMutationsById.set(rejection.id, rejection.mutation);
  await dismissRejectedMutations(services, [rejection]);
}

export const REJECTED_MUTATION_ACTIONS: Action[] = [
  { weight: 6, run: retryRejections },
  { weight: 1, run: dismissRejection },
];
