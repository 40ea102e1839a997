import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../test/builders/jobs";
import { buildMember } from "../../test/builders/members";
import { renderApp } from "../../test/renderApp";
import { renderCalendar } from "../../test/renderCalendar";
import { renderJobCard } from "../../test/renderJobCard";
import { pressButton } from "../../test/userActions";

const TITLE = "View only on the free plan";
const shop = { plan: "free" } as const;

test("the operator of a free shop is not read-only", async () => {
  await renderApp({ shop, role: "admin" });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test("read-only front desk gets an explanation instead of New job", async () => {
  await renderApp({ shop, role: "front_desk" });

  expect(
    screen.getByText(/Only Ada Nguyen can make changes/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New job" })).toBeNull();
});

test("a read-only member's job card has no editing controls", async () => {
  await renderJobCard(buildJobCard(), { shop, role: "mechanic" });

  expect(
    screen.queryAllByRole("button", {
      name: /Add|Start timer|Complete|Job options/,
    }),
  ).toEqual([]);
});

test("the paywall tells a mechanic to ask the admin", async () => {
  await renderCalendar({ shop, role: "mechanic" });

  await pressButton("Get the calendar with Pro");

  expect(screen.getByText("Ask your admin")).toBeOnTheScreen();
});

test("a read-only admin can upgrade", async () => {
  const operator = buildMember({
    role: "admin",
    createdAt: "2020-01-01T00:00:00.000Z",
  });
  await renderApp({ shop, records: { members: [operator] } });

  await pressButton("Upgrade to Pro");
  await pressButton(/Go Pro/);

  expect(screen.queryByText(TITLE)).toBeNull();
});
