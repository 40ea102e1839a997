import { screen } from "@testing-library/react-native";

import { buildInvite } from "../../../test/builders/invites";
import { MEMBERS } from "../../../test/builders/members";
import { renderApp } from "../../../test/renderApp";
import { INVITE_CODE } from "../../../test/server/routes/teamRoutes";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

const USER_EMAIL = "new-user@example.com";

async function signInWithInviteTo(email: string): Promise<void> {
  await renderApp({
    role: null,
    records: { members: [buildInvite({ email })] },
  });
  await pressButton("Sign in with Apple");
}

async function submitCode(code: string): Promise<void> {
  await pressButton(/Joining a team/);
  await fillField("Invite code", code);
  await fillField("Your name", "Casey Lee");
  await pressButton("Join shop");
}

test("accepting a matching invite opens Jobs", async () => {
  await signInWithInviteTo(USER_EMAIL);

  await fillField("Your name", "Casey Lee");
  await pressButton("Accept invite");

  expect(screen.getByRole("heading", { name: "Jobs" })).toBeOnTheScreen();
});

test("an invited user can create a shop instead", async () => {
  await signInWithInviteTo(USER_EMAIL);

  await pressButton(/Set up your own shop/);

  expect(screen.getByLabelText("Shop name")).toBeOnTheScreen();
});

test("a user with another address joins by code", async () => {
  await signInWithInviteTo("work@example.com");

  await submitCode(INVITE_CODE);

  expect(screen.getByRole("heading", { name: "Jobs" })).toBeOnTheScreen();
});

test.each([
  ["AAAAA-AAAAA", /code is wrong/],
  ["AAAAA", /10 letters and numbers/],
])("the code %s is refused with its cause", async (code, expectedMessage) => {
  await signInWithInviteTo("work@example.com");

  await submitCode(code);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a removed member sees an explanation", async () => {
  const { server } = await renderApp({ role: "mechanic" });

  server.records.saveRecord("members", {
    ...MEMBERS.mechanic,
    status: "removed",
  });
  await flushUpdates();

  expect(screen.getByText(/no longer a member of/)).toBeOnTheScreen();
});
