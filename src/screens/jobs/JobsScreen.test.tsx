import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";

test("an empty free shop invites its admin to create the first job", async () => {
  await renderApp({ role: "admin", shop: { plan: "free" } });

  expect(
    screen.getByText("No jobs yet – create your first job."),
  ).toBeOnTheScreen();
  expect(screen.getByText("0 of 5 open")).toBeOnTheScreen();
});
