import { fireEvent, screen } from "@testing-library/react-native";

import { buildDynoRun } from "../../../test/builders/dynoRuns";
import { buildPartLine } from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { buildPhoto } from "../../../test/builders/photos";
import { getTimestamp } from "../../../test/clock";
import {
  buildAdminEdit,
  receiveLineChange,
} from "../../../test/receiveLineChange";
import { renderJobCard } from "../../../test/renderJobCard";
import { fillField, flushUpdates } from "../../../test/userActions";

const jobCard = buildJobCard();
const { job } = jobCard;
const pads = buildPartLine(job);
const rotor = buildPartLine(job, {
  description: "Rotor",
  createdAt: getTimestamp(),
});
const records = { partLines: [pads, rotor] };

test("a changed line names its author", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });

  await receiveLineChange(server, job, { ...pads, qty: "2" });

  expect(screen.getByRole("button", { name: /Brake pads/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a colleague's price does not replace one being typed", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  await fillField("Unit price of Rotor", "11");

  await receiveLineChange(server, job, { ...rotor, unitPrice: "99" });

  expect(screen.getByLabelText("Unit price of Rotor")).toHaveDisplayValue("11");
});

test("a line deleted above a focused price stays until the blur", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  fireEvent(screen.getByLabelText("Unit price of Rotor"), "focus");
  await receiveLineChange(server, job, { ...pads, deletedAt: getTimestamp() });
  expect(screen.getByText("Brake pads")).toBeOnTheScreen();

  fireEvent(screen.getByLabelText("Unit price of Rotor"), "blur");

  expect(screen.queryByText("Brake pads")).not.toBeOnTheScreen();
});

test("a description edited above a focused price appears after the blur", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  fireEvent(screen.getByLabelText("Unit price of Rotor"), "focus");
  await receiveLineChange(server, job, {
    ...pads,
    description: "Ceramic pads",
  });
  expect(screen.getByText("Brake pads")).toBeOnTheScreen();

  fireEvent(screen.getByLabelText("Unit price of Rotor"), "blur");

  expect(screen.getByText("Ceramic pads")).toBeOnTheScreen();
});

test("a colleague's dyno run names its author", async () => {
  const { server } = await renderJobCard(jobCard, { role: "front_desk" });

  server.records.saveRecord("dynoRuns", buildDynoRun(job, buildAdminEdit()));
  await flushUpdates();

  expect(screen.getByRole("button", { name: /Run 1/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a colleague's photo names its author", async () => {
  const { server } = await renderJobCard(jobCard, { role: "front_desk" });

  server.records.saveRecord("photos", buildPhoto(job, buildAdminEdit()));
  await flushUpdates();

  expect(screen.getByRole("button", { name: /Photo 1/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a job deleted elsewhere names who deleted it", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });

  server.records.saveRecord("jobs", {
    ...job,
    deletedAt: getTimestamp(),
    updatedBy: MEMBERS.admin.id,
  });
  await flushUpdates();

  expect(screen.getByText(/Ada Nguyen deleted it/)).toBeOnTheScreen();
});
