import { captureScreenshot, expect, test } from "../support";
import { getButton, getField, getRow, submitSheet } from "../support/controls";
import { openTeam, sendInvite } from "../support/team";

const INVITE_EMAIL = "lee.park@example.com";

for (const colorScheme of ["light", "dark"] as const) {
  test(`team, ${colorScheme}`, async ({ openDevice, proShop }) => {
    const { page, goOffline } = await openDevice(proShop.admin, {
      colorScheme,
    });
    await openTeam(page);
    await sendInvite(page, INVITE_EMAIL, "Mechanic");
    await expect(getRow(page, INVITE_EMAIL)).toContainText("Sent");
    await captureScreenshot(page, `team-${colorScheme}`);

    await getButton(page, "Invite someone").click();
    await getField(page, "E-mail").fill(INVITE_EMAIL);
    await getButton(page, "Send invite").click();
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreenshot(page, `team-invite-duplicate-${colorScheme}`);
    await submitSheet(page, "Close");

    await getRow(page, INVITE_EMAIL).click();
    await captureScreenshot(page, `team-invite-menu-${colorScheme}`);
    await submitSheet(page, "Close");

    await getRow(page, proShop.thirdMechanic.name).click();
    await captureScreenshot(page, `team-member-${colorScheme}`);
    await getButton(page, "Remove").click();
    await captureScreenshot(page, `team-remove-${colorScheme}`);
    await submitSheet(page, "Remove");

    await getRow(page, proShop.admin.name).click();
    await captureScreenshot(page, `team-only-admin-${colorScheme}`);
    await submitSheet(page, "OK");

    await getRow(page, proShop.frontDesk.name).click();
    await page.getByRole("radio", { name: /^Admin/ }).click();
    await submitSheet(page, "Save role");
    await getRow(page, proShop.admin.name).click();
    await page.getByRole("radio", { name: /^Mechanic/ }).click();
    await captureScreenshot(page, `team-demotion-${colorScheme}`);
    await submitSheet(page, "Close");

    await goOffline();
    await expect(page.getByText("Connect to change the team.")).toBeVisible();
    await captureScreenshot(page, `team-offline-${colorScheme}`);

    await getButton(page, "Back").click();
    await getRow(page, "Profile").click();
    await getButton(page, "Delete account").click();
    await captureScreenshot(page, `account-delete-admin-${colorScheme}`);
  });

  test(`joining, ${colorScheme}`, async ({
    openApi,
    openDevice,
    proShop,
    newUser,
  }) => {
    const { http } = await openApi(proShop.admin);
    const { data: invite } = await http.post("/invites", {
      email: newUser.email,
      role: "mechanic",
    });
    const { page } = await openDevice(newUser, { colorScheme });
    await captureScreenshot(page, `join-invite-${colorScheme}`);

    await getRow(page, "Set up your own shop").click();
    await captureScreenshot(page, `join-or-create-${colorScheme}`);
    await getRow(page, "Joining a team?").click();
    await getButton(page, "Accept invite").click();
    await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();

    await http.delete(`/members/${invite.id}`);
    await getField(page, "Invite code").fill("7KQ2M-X9D4T");
    await getButton(page, "Join shop").click();
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreenshot(page, `join-code-${colorScheme}`);
  });

  test(`read-only admin, ${colorScheme}`, async ({
    devApi,
    openApi,
    openDevice,
    demoShop,
  }) => {
    const { http } = await openApi(demoShop.admin);
    // The founder stays the operator, so a second admin becomes read-only.
    await http.put(`/members/${demoShop.frontDesk.memberId}/role`, {
      role: "admin",
    });
    await http.put("/catalogue", {
      baseUrl: "https://parts.northside.example",
      apiKey: "inv-key",
    });
    await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await openTeam(page);
    await expect(getButton(page, "Invite someone")).toBeHidden();
    await captureScreenshot(page, `team-read-only-${colorScheme}`);

    await getButton(page, "Back").click();
    await getRow(page, "Rates and tax").click();
    await captureScreenshot(page, `settings-read-only-${colorScheme}`);
    await getButton(page, "Back").click();
    await getRow(page, "Time zone and units").click();
    await captureScreenshot(page, `region-read-only-${colorScheme}`);
    await getButton(page, "Back").click();
    await getRow(page, "Parts catalogue").click();
    await captureScreenshot(page, `catalogue-read-only-${colorScheme}`);
  });

  test(`downgraded team, ${colorScheme}`, async ({
    devApi,
    openDevice,
    proShop,
  }) => {
    await devApi.updateSubscription(proShop.shopId, { status: "expired" });
    const { page } = await openDevice(proShop.admin, { colorScheme });
    await openTeam(page);
    await captureScreenshot(page, `team-downgraded-${colorScheme}`);
  });

  test(`only member, ${colorScheme}`, async ({ openDevice, freeShop }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await openTeam(page);
    await captureScreenshot(page, `team-free-${colorScheme}`);

    await getButton(page, "Back").click();
    await getRow(page, freeShop.admin.name).click();
    await getButton(page, "Edit name").click();
    await captureScreenshot(page, `account-name-${colorScheme}`);
    await submitSheet(page, "Save");

    await getButton(page, "Sign out").click();
    await captureScreenshot(page, `account-sign-out-${colorScheme}`);
    await submitSheet(page, "Cancel");

    await getButton(page, "Delete account").click();
    await getField(page, "Shop name").fill("Kerr Street Garage");
    await captureScreenshot(page, `account-delete-${colorScheme}`);
    await submitSheet(page, "Delete account and shop");
    await captureScreenshot(page, `account-deleted-${colorScheme}`);
  });
}

for (const viewport of ["smallPhone", "tablet"] as const) {
  test(`team, ${viewport}`, async ({ openDevice, proShop }) => {
    const { page } = await openDevice(proShop.admin, { viewport });
    await openTeam(page);
    await sendInvite(page, "alexandra.papadopoulos@example.com", "Front desk");
    await captureScreenshot(page, `team-${viewport}`);
  });

  test(`joining, ${viewport}`, async ({
    openApi,
    openDevice,
    proShop,
    newUser,
  }) => {
    const { http } = await openApi(proShop.admin);
    await http.post("/invites", { email: newUser.email, role: "front_desk" });
    const { page, signIn } = await openDevice(null, { viewport });
    await expect(getButton(page, "Sign in with Apple")).toBeInViewport();
    await captureScreenshot(page, `sign-in-${viewport}`);

    await signIn(newUser);
    await captureScreenshot(page, `join-invite-${viewport}`);
    await getRow(page, "Set up your own shop").click();
    await captureScreenshot(page, `create-shop-${viewport}`);
  });
}
