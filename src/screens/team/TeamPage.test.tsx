import { screen } from "@testing-library/react-native";

import { buildInvite } from "../../../test/builders/invites";
import { buildFounder, MEMBERS } from "../../../test/builders/members";
import type { RenderAppOptions } from "../../../test/renderApp";
import { renderSettingsPage } from "../../../test/renderSettings";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../test/userActions";

const FOUNDER = buildFounder();

function renderTeam(options?: RenderAppOptions) {
  return renderSettingsPage(/^Team/, options);
}

function renderTeamWithFounderInvite(options?: RenderAppOptions) {
  const members = [FOUNDER, buildInvite({ createdBy: FOUNDER.id })];
  return renderTeam({ records: { members }, ...options });
}

async function sendInvite(email: string): Promise<void> {
  await pressButton("Invite someone");
  await fillField("E-mail", email);
  await pressControl("radio", /^Front desk/);
  await pressButton("Send invite");
}

function getRow(name: RegExp) {
  return screen.getByRole("button", { name });
}

test("a new invite is listed with its role and mail status", async () => {
  await renderTeam();

  await sendInvite(" casey@example.com ");

  expect(getRow(/^casey@/)).toHaveTextContent(/Front desk.*Sending/);
});

test.each(["casey@example.com.", "casey@example.com,", "<casey@example.com>"])(
  "the pasted address %s gets a field error",
  async (email) => {
    await renderTeam();

    await sendInvite(email);

    expect(screen.getByText(/address like name@/)).toBeOnTheScreen();
  },
);

test("a duplicate invite names the cause", async () => {
  await renderTeam({ records: { members: [buildInvite()] } });

  await sendInvite("casey@example.com");

  expect(screen.getByText(/already has an invite/)).toBeOnTheScreen();
});

test("inviting offline keeps the address", async () => {
  const { network } = await renderTeam();
  network.isOffline = true;

  await sendInvite("casey@example.com");

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(
    "casey@example.com",
  );
});

test("the free plan cannot open the invite form", async () => {
  await renderTeam({ shop: { plan: "free" } });

  await pressButton("Invite someone");

  expect(screen.queryByLabelText("E-mail")).not.toBeOnTheScreen();
});

test("resending renews an expired invite", async () => {
  const invite = buildInvite({ inviteExpiresAt: "2020-01-01T00:00:00.000Z" });
  await renderTeam({ records: { members: [invite] } });

  await pressButton(/Expired/);
  await pressButton(/Resend invite/);

  expect(getRow(/^casey@/)).toHaveTextContent(/Sending/);
});

test("a revoked invite leaves the list", async () => {
  await renderTeam({ records: { members: [buildInvite()] } });

  await pressButton(/^casey@/);
  await pressButton(/Revoke invite/);

  expect(screen.queryByText("casey@example.com")).not.toBeOnTheScreen();
});

test("a role change shows in the list", async () => {
  await renderTeam();

  await pressButton(/Mick Taylor/);
  await pressControl("radio", /^Front desk/);
  await pressButton("Save role");

  expect(getRow(/Mick Taylor/)).toHaveTextContent(/Front desk/);
});

test("saving an unedited role keeps another admin's change", async () => {
  const { server } = await renderTeam();
  await pressButton(/Mick Taylor/);
  server.records.saveRecord("members", { ...MEMBERS.mechanic, role: "admin" });
  await flushUpdates();

  await pressButton("Save role");

  expect(getRow(/Mick Taylor/)).toHaveTextContent(/Admin/);
});

test("a removed member is listed as removed", async () => {
  await renderTeam();

  await pressButton(/Mick Taylor/);
  await pressButton("Remove");
  await pressButton("Remove");

  expect(screen.getByRole("heading", { name: "Removed" })).toBeOnTheScreen();
});

test("the only admin is told to appoint another before leaving", async () => {
  await renderTeam();

  await pressButton(/Ada Nguyen/);

  expect(screen.getByText(/needs at least one admin/)).toBeOnTheScreen();
});

test("the operator of a downgraded shop is told that the team is read-only", async () => {
  await renderTeam({ shop: { plan: "free" } });

  expect(screen.getByText("Your team can only view")).toBeOnTheScreen();
});

test("a read-only admin sees the team without its actions", async () => {
  await renderTeamWithFounderInvite({ shop: { plan: "free" } });

  expect(screen.getByText("Mick Taylor")).toBeOnTheScreen();
  expect(
    screen.queryAllByRole("button", { name: /Mick Taylor|casey@|Invite/ }),
  ).toHaveLength(0);
});

test("removing an admin warns about their invites", async () => {
  await renderTeamWithFounderInvite();

  await pressButton(/Olive Grant/);
  await pressButton("Remove");

  expect(screen.getByText(/1 open invite they sent/)).toBeOnTheScreen();
});

test("an admin is warned before demoting themselves", async () => {
  await renderTeamWithFounderInvite();

  await pressButton(/Ada Nguyen/);
  await pressControl("radio", /^Mechanic/);

  expect(screen.getByText(/You won’t be able to manage/)).toBeOnTheScreen();
});
