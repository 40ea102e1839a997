import { type Action, ADMIN_ROLES, withRecord } from "./Action";

const editSettings = withRecord("shops", ({ id }, { services, random }) =>
  services.replica.enqueueMutations({
    type: "shop.update",
    recordId: id,
    fields: random.pickItem([
      { name: random.generateText() },
      { labourRate: random.generateAmount() },
      { taxRate: random.pickItem(["0.1", "0.15", "0.08875"]) },
      { invoicePrefix: random.pickItem(["A-", "B-"]) },
    ]),
  }),
);

export const SHOP_ACTIONS: Action[] = [
  { weight: 3, roles: ADMIN_ROLES, run: editSettings },
];
