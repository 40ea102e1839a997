import { type Action, FRONT_DESK_ROLES, withRecord } from "./Action";

const editCustomer = withRecord("customers", ({ id }, { services, random }) =>
  services.replica.enqueueMutations({
    type: "customer.update",
    recordId: id,
    fields: random.pickItem([
      { name: random.generateText() },
      { address: random.generateText() },
    ]),
  }),
);

export const CUSTOMER_ACTIONS: Action[] = [
  { weight: 3, roles: FRONT_DESK_ROLES, run: editCustomer },
];
