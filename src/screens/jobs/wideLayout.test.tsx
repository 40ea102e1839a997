import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { renderJobCard } from "../../../test/renderJobCard";
import { pressButton } from "../../../test/userActions";

const jobCard = buildJobCard();

beforeAll(() => {
  Dimensions.set({
    window: { width: 900, height: 700, scale: 2, fontScale: 1 },
  });
});

test("a job opens beside its selected row", async () => {
  await renderJobCard(jobCard);

  expect(screen.getByRole("heading", { name: "Parts" })).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /AB12CD/, selected: true }),
  ).toBeOnTheScreen();
});

test("deleting the selected job clears the selection", async () => {
  await renderJobCard(jobCard, { role: "admin" });

  await pressButton("Job options");
  await pressButton("Delete job");
  await pressButton("Delete job");

  expect(screen.getByText("Choose a job")).toBeOnTheScreen();
});
