import { act, screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { renderJobCard } from "../../../test/renderJobCard";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";
import { RESUME_DELAY_MS } from "./Paywall";

const LABEL = "Go Pro and save it";

async function openRejection(errorCode: string) {
  const app = await renderJobCard(buildJobCard(), {
    role: "admin",
    shop: { plan: "free" },
  });
  app.server.getRejectionCode = jest.fn().mockReturnValueOnce(errorCode);
  await pressButton("Add note");
  await fillField("Note", "Replace the wipers");
  await pressButton("Add note");
  await pressButton("Back");
  await pressButton(/not saved/);
  return app;
}

test("a purchase saves the change that the free plan refused", async () => {
  const { server } = await openRejection("member_read_only");

  await pressButton(LABEL);
  await pressButton("Go Pro · $49.00 a month");
  act(() => jest.advanceTimersByTime(RESUME_DELAY_MS));
  await flushUpdates();

  expect(server.records.listRecords("notes")).toHaveLength(1);
});

test("is absent if the plan is not the cause", async () => {
  await openRejection("not_found");

  expect(screen.queryByRole("button", { name: LABEL })).toBeNull();
});
