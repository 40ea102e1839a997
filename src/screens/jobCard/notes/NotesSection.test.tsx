import { screen } from "@testing-library/react-native";

import { buildNote } from "../../../../test/builders/jobLines";
import { buildJobCard } from "../../../../test/builders/jobs";
import { renderJobCard } from "../../../../test/renderJobCard";
import {
  advanceTimers,
  fillField,
  pressButton,
} from "../../../../test/userActions";

const jobCard = buildJobCard();
const records = { notes: [buildNote(jobCard.job)] };

async function addNoteOffline(): Promise<void> {
  const { network } = await renderJobCard(jobCard, { role: "mechanic" });
  network.isOffline = true;
  await pressButton("Add note");
  await fillField("Note", "Sump plug is stripped");
  await pressButton("Add note");
  await advanceTimers(2000);
}

test("a note written offline is shown as pending", async () => {
  await addNoteOffline();

  expect(screen.getByRole("button", { name: /Sump plug/ })).toHaveTextContent(
    /Waiting/,
  );
});

test("the connection pill counts a note written offline", async () => {
  await addNoteOffline();

  expect(
    screen.getByRole("status", { name: "Connection: Offline · 1 waiting" }),
  ).toBeOnTheScreen();
});

test("its author edits a note", async () => {
  await renderJobCard(jobCard, { role: "mechanic", records });

  await pressButton(/Rotors are scored/);
  await fillField("Note", "Rotors are fine");
  await pressButton("Save");

  expect(screen.getByText("Rotors are fine")).toBeOnTheScreen();
});

test("a mechanic's note is read-only for the front desk", async () => {
  await renderJobCard(jobCard, { role: "front_desk", records });

  expect(screen.getByText("Rotors are scored")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Rotors are scored/ }),
  ).not.toBeOnTheScreen();
});

test("a failed save shows an error and keeps the text", async () => {
  const { adapters } = await renderJobCard(jobCard, { role: "mechanic" });
  jest.spyOn(console, "error").mockImplementation();
  jest
    .spyOn(adapters.keyValueStore, "multiSet")
    .mockRejectedValue(new Error("disk full"));

  await pressButton("Add note");
  await fillField("Note", "Sump plug is stripped");
  await pressButton("Add note");

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(
    "Sump plug is stripped",
  );
});
