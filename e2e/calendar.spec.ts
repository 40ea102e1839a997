import { HOUR_HEIGHT } from "../src/screens/calendar/timeGrid/gridGeometry";
import { expect, test } from "./support";
import {
  addMechanics,
  createBooking,
  dragBookingToColumn,
  getBooking,
  getCenter,
  openCalendar,
  startBookingDrag,
  startLeftSwipe,
  swipeLeft,
} from "./support/calendar";
import { expectConnection, getButton, getField } from "./support/controls";

// The demo shop's weekly series, which starts on the current week's Wednesday.
const ORIGINAL_OCCURRENCE = /Fleet check, Wednesday.*11:00.am to 12:30.pm, Sam/;
const MOVED_OCCURRENCE = /Fleet check, Thursday.*11:00.am to 12:30.pm, Sam/;

test(
  "dragging one occurrence to Thursday moves only that one, on every device",
  { tag: "@acceptance-10" },
  async ({ openDevice, demoShop }) => {
    const mechanic = await openDevice(demoShop.mechanic, {
      timeZone: "America/Chicago",
      isPeriodicPullEnabled: false,
    });
    await openCalendar(mechanic.page, "Week");
    const { page } = await openDevice(demoShop.frontDesk);
    await openCalendar(page, "Week");

    await dragBookingToColumn(
      getBooking(page, ORIGINAL_OCCURRENCE),
      /Thursday/,
    );

    await expect(getBooking(page, MOVED_OCCURRENCE)).toBeVisible();
    await expect(getBooking(mechanic.page, MOVED_OCCURRENCE)).toBeVisible();
    await expect(getBooking(mechanic.page, ORIGINAL_OCCURRENCE)).toBeHidden();
    await getButton(page, "Later").click();
    await expect(getBooking(page, ORIGINAL_OCCURRENCE)).toBeVisible();
    await expect(getBooking(page, MOVED_OCCURRENCE)).toBeHidden();
  },
);

test("a drag snaps to 15 minutes and can be undone", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk);
  await openCalendar(page, "Week");

  const touch = await startBookingDrag(getBooking(page, ORIGINAL_OCCURRENCE), {
    x: 0,
    y: HOUR_HEIGHT * 0.8,
  });
  await expect(page.getByTestId("drag-preview")).toContainText(/Wed 11:45/);
  await touch.endTouch();
  await expect(getBooking(page, /Fleet check.*11:45.am to/)).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getBooking(page, ORIGINAL_OCCURRENCE)).toBeVisible();
});

test("holding a drag at the bottom edge scrolls to the evening", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk);
  await openCalendar(page, "Week");

  await startBookingDrag(getBooking(page, ORIGINAL_OCCURRENCE), {
    x: 0,
    y: HOUR_HEIGHT * 5.2,
  });

  await expect(page.getByTestId("drag-preview")).toContainText(/11:\d\d.pm/);
});

test("holding a drag at the side moves the booking to a later week", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk);
  await openCalendar(page, "Week");
  const start = await getCenter(getBooking(page, ORIGINAL_OCCURRENCE));
  const heading = page.getByRole("heading", { name: /Monday/ });
  const initialHeading = await heading.innerText();

  const touch = await startBookingDrag(getBooking(page, ORIGINAL_OCCURRENCE), {
    x: 385 - start.x,
    y: 0,
  });
  await expect(heading).not.toHaveText(initialHeading, { useInnerText: true });
  await touch.moveTo(start);
  await touch.endTouch();

  await expect(getBooking(page, ORIGINAL_OCCURRENCE)).toHaveCount(2);
});

test("dragging in the day view reassigns the mechanic", async ({
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.frontDesk);
  await openCalendar(page, "Day");
  const column = await getCenter(page.getByRole("heading", { name: "Sam" }));
  await page.touchscreen.tap(column.x, column.y + 3 * HOUR_HEIGHT);
  await getField(page, "Notes").fill("Tow-in");
  await getButton(page, "Save booking").click();

  await dragBookingToColumn(getBooking(page, /Tow-in.*Sam$/), /Mia/);

  await expect(getBooking(page, /Tow-in.*Mia$/)).toBeVisible();
});

test("a draft moves to the slot that is tapped next", async ({
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.frontDesk);
  await openCalendar(page, "Day");
  await getButton(page, "Booking").click();
  await page.getByLabel("Start time").fill("15:00");
  await page.getByRole("radio", { name: "Mia T." }).click();
  await getField(page, "Notes").fill("Tow-in");
  await getButton(page, "Back").click();

  const column = await getCenter(page.getByRole("heading", { name: "Sam" }));
  await page.touchscreen.tap(column.x, column.y + 3.25 * HOUR_HEIGHT);
  await getButton(page, "Save booking").click();

  await expect(getBooking(page, /Tow-in/)).toHaveAccessibleName(
    /10:00.am to 11:00.am, Sam$/,
  );
});

test("a swipe shows the next week", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openCalendar(page, "Week");

  await swipeLeft(page);

  await expect(getBooking(page, /Site safety check/)).toBeVisible();
});

test("the next week's bookings show before the swipe ends", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openCalendar(page, "Week");

  await startLeftSwipe(page);

  await expect(page.getByLabel(/Site safety check/)).toBeInViewport();
});

test("weeks start on Sunday in the United States", async ({
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.mechanic, { locale: "en-US" });

  await openCalendar(page, "Week");

  await expect(
    page.getByRole("heading", { name: /day,/ }).first(),
  ).toHaveAccessibleName(/Sunday/);
});

test.describe("the day view of a large team", () => {
  test.beforeEach(async ({ openApi, proShop }) => {
    await addMechanics(openApi, proShop);
    await createBooking(await openApi(proShop.frontDesk), {
      memberId: proShop.mechanic.memberId,
    });
  });

  test("a swipe scrolls to the last mechanic of the same day", async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.frontDesk);
    await openCalendar(page, "Day");

    await swipeLeft(page);

    await expect(page.getByRole("heading", { name: "Sam" })).not.toBeInViewport(
      { ratio: 1 },
    );
    await expect(page.getByRole("heading", { name: "Zoe" })).toBeInViewport();
    await expect(getBooking(page, /Logbook service/)).toBeAttached();
  });

  test("a swipe past the last mechanic shows the next day", async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.frontDesk);
    await openCalendar(page, "Day");
    await swipeLeft(page);

    await swipeLeft(page);

    await expect(getBooking(page, /Logbook service/)).toHaveCount(0);
  });

  test("a drag at the side scrolls to a mechanic who was off screen", async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.frontDesk);
    await openCalendar(page, "Day");
    const booking = getBooking(page, /Logbook service/);
    const start = await getCenter(booking);

    const touch = await startBookingDrag(booking, {
      x: 370 - start.x,
      y: HOUR_HEIGHT,
    });
    await expect(page.getByRole("heading", { name: "Zoe" })).toBeInViewport({
      ratio: 0.9,
    });
    await touch.endTouch();

    await expect(booking).toHaveAccessibleName(/9:00.am to.*Zoe$/);
  });
});

test("two offline devices that convert one occurrence end with one booking and one job", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const devices = [
    await openDevice(demoShop.frontDesk),
    await openDevice(demoShop.admin),
  ];
  for (const { page, goOffline } of devices) {
    await openCalendar(page, "Week");
    await goOffline();
    await getBooking(page, ORIGINAL_OCCURRENCE).click();
    await getButton(page, "Create job").click();
    await expectConnection(page, "Offline · 3 waiting");
  }

  for (const { page, goOnline } of devices) {
    await goOnline();
    await expectConnection(page, "Live");
    await expect(page.getByText(/not saved|already saved/i)).toHaveCount(0);
  }

  const { changes } = await (await openApi(demoShop.admin)).pullChanges();
  const jobs = changes.jobs.filter((job) => job.description === "Fleet check");
  expect(jobs).toHaveLength(1);
  expect(changes.bookings.filter(({ seriesId }) => seriesId)).toMatchObject([
    { jobId: jobs[0]?.id },
  ]);
});
