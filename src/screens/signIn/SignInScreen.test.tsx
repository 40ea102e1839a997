import { screen } from "@testing-library/react-native";

import { MEMBERS } from "../../../test/builders/members";
import { renderApp } from "../../../test/renderApp";
import { pressButton } from "../../../test/userActions";

test("a member signs in to Jobs", async () => {
  const { adapters } = await renderApp({ role: null });
  adapters.appleSignIn.userId = MEMBERS.mechanic.userId;

  await pressButton("Sign in with Apple");

  expect(screen.getByRole("heading", { name: "Jobs" })).toBeOnTheScreen();
});

test("cancelling Apple's prompt shows no error", async () => {
  const { adapters } = await renderApp({ role: null });
  adapters.appleSignIn.userId = null;

  await pressButton("Sign in with Apple");

  expect(
    screen.getByRole("button", { name: "Sign in with Apple" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/try again/)).not.toBeOnTheScreen();
});

test("signing in offline asks for a connection", async () => {
  await renderApp({ role: null, isOffline: true });

  await pressButton("Sign in with Apple");

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
});
