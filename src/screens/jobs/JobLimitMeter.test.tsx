import { screen } from "@testing-library/react-native";

import { buildJob, buildJobCard } from "../../../test/builders/jobs";
import { renderApp } from "../../../test/renderApp";

const shop = { plan: "free" } as const;

test("counts an empty shop as 0 of 5", async () => {
  await renderApp({ shop });

  expect(screen.getByText("0 of 5 open")).toBeOnTheScreen();
});

test("states the limit separately if the job count exceeds it", async () => {
  const { records, vehicle } = buildJobCard();
  const jobs = Array.from({ length: 6 }, () => buildJob(vehicle));

  await renderApp({ shop, records: { ...records, jobs } });

  expect(screen.getByText("6 jobs, limit 5")).toBeOnTheScreen();
});

test("is hidden from a read-only member", async () => {
  await renderApp({ shop, role: "mechanic" });

  expect(screen.queryByText("0 of 5 open")).toBeNull();
});
