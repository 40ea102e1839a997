import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";
import { addNote, openJob } from "./support/jobCard";
import { openTeam, sendInvite, waitForInviteCode } from "./support/team";

async function confirmProfileAction(page: Page, label: string): Promise<void> {
  await page.getByRole("tab", { name: "Profile" }).click();
  await getButton(page, label).click();
  await submitSheet(page, label);
}

test("an invited address joins in the invited role", async ({
  openDevice,
  proShop,
  newUser,
}) => {
  const admin = await openDevice(proShop.admin, {
    isPeriodicPullEnabled: false,
  });
  await openTeam(admin.page);
  await sendInvite(
    admin.page,
    ` ${newUser.email.toUpperCase()} `,
    "Front desk",
  );
  await expect(getRow(admin.page, newUser.email)).toContainText("Sent");

  const { page } = await openDevice(newUser);
  await getButton(page, "Accept invite").click();

  await expect(getButton(page, "New job").first()).toBeVisible();
  await expect(getRow(admin.page, newUser.name)).toContainText("Front desk");
});

test("a user with a hidden address joins by the mailed code", async ({
  openApi,
  openDevice,
  proShop,
  newUser,
  serviceUrls,
}) => {
  const api = await openApi(proShop.admin);
  await api.http.post("/invites", { email: newUser.email, role: "mechanic" });
  const { page } = await openDevice({
    ...newUser,
    email: "hidden@relay.example",
  });

  await getRow(page, "Joining a team?").click();
  await getField(page, "Invite code").fill(
    await waitForInviteCode(serviceUrls.apiBaseUrl, newUser.email),
  );
  await getButton(page, "Join shop").click();

  await expect(
    page.getByRole("heading", { name: "Jobs", exact: true }),
  ).toBeVisible();
});

test("a role change applies live", async ({ openApi, openDevice, proShop }) => {
  const { page } = await openDevice(proShop.mechanic, {
    isPeriodicPullEnabled: false,
  });
  await expectConnection(page, "Live");
  const api = await openApi(proShop.admin);

  await api.http.put(`/members/${proShop.mechanic.memberId}/role`, {
    role: "admin",
  });

  await expect(page.getByRole("tab", { name: "Settings" })).toBeVisible();
});

test("removal ends a signed-in member's access", async ({
  openDevice,
  proShop,
}) => {
  const mechanic = await openDevice(proShop.mechanic, {
    isPeriodicPullEnabled: false,
  });
  const { page } = await openDevice(proShop.admin);
  await openTeam(page);

  await getRow(page, proShop.mechanic.name).click();
  await getButton(page, "Remove").click();
  await submitSheet(page, "Remove");

  await expect(
    getVisibleText(mechanic.page, "no longer a member of Northside Auto"),
  ).toBeVisible();
});

test("a member deletes their account", async ({ openDevice, proShop }) => {
  const { page } = await openDevice(proShop.mechanic);

  await confirmProfileAction(page, "Delete account");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});

test("account deletion reaches the member's other phone", async ({
  openApi,
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.mechanic, {
    isPeriodicPullEnabled: false,
  });
  await expectConnection(page, "Live");
  const api = await openApi(proShop.mechanic);

  await api.http.post("/auth/account/deletion", { shopName: null });

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});

test("a tablet opens Team beside the Settings list", async ({
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.admin, { viewport: "tablet" });

  await openTeam(page);

  await expect(getRow(page, "Shop details")).toBeVisible();
});

test("a second user on the same phone neither sees nor sends the first user's queue", async ({
  openApi,
  openDevice,
  proShop,
}) => {
  const api = await openApi(proShop.admin);
  await api.createJob();
  const { page, signIn, goOffline, goOnline } = await openDevice(
    proShop.mechanic,
  );
  await openJob(page, "KTR482");
  await goOffline();
  await addNote(page, "Unsent note");
  await getButton(page, "Back").click();
  await confirmProfileAction(page, "Sign out");
  await goOnline();

  await signIn(proShop.secondMechanic);
  await openJob(page, "KTR482");

  await expectConnection(page, "Live");
  await expect(page.getByText("Unsent note")).toHaveCount(0);
  expect((await api.pullChanges()).changes.notes).toEqual([]);
});
