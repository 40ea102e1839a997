import {
  type Action,
  type ActionContext,
  FRONT_DESK_ROLES,
  withRecord,
} from "./Action";

/** No worker runs, so every message stays queued on the server. */
function sendMessage({ services, random }: ActionContext): Promise<void> {
  return services.replica.enqueueMutations({
    type: "smsMessage.create",
    recordId: random.generateUuid(),
    fields: { customerPhone: "+61491570006", body: random.generateText() },
  });
}

const changeMessage = withRecord(
  "smsMessages",
  ({ id }, { services, random }) =>
    services.replica.enqueueMutations({
      type: random.pickItem([
        "smsMessage.markRead",
        "smsMessage.retry",
      ] as const),
      recordId: id,
    }),
);

export const SMS_MESSAGE_ACTIONS: Action[] = [
  { weight: 3, roles: FRONT_DESK_ROLES, run: sendMessage },
  { weight: 2, roles: FRONT_DESK_ROLES, run: changeMessage },
];
