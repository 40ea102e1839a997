import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

import { buildNewUserLogin } from "../../dev/backend/buildNewUserLogin";
import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import type { ProShop, TestLogin } from "../../dev/DevApiClient";
import {
  convertToLocalTime,
  convertToTimestamp,
} from "../../src/domain/timeZone";
import type { Member, Schemas } from "../../src/types/api";
import { getButton } from "./controls";

const MOVE_STEP_COUNT = 8;
const SHOP_TIME_ZONE = "Australia/Melbourne";
const ADDED_MECHANIC_NAMES = ["Tariq Bell", "Wei Chen", "Zoe Park"];

interface Point {
  x: number;
  y: number;
}

interface Touch {
  moveTo(point: Point): Promise<void>;
  endTouch(): Promise<void>;
}

export async function selectCalendarView(
  page: Page,
  label: string,
): Promise<void> {
  await page.getByRole("button", { name: /^View:/ }).click();
  await getButton(page, label).click();
  await expect(getButton(page, `View: ${label}`)).toBeVisible();
}

export async function openCalendar(
  page: Page,
  viewLabel?: string,
): Promise<void> {
  await page.getByRole("tab", { name: "Calendar" }).click();
  if (viewLabel) await selectCalendarView(page, viewLabel);
}

/** A booking's name reads "ZRW915, Fleet check, Wednesday 13 January, 11:00 am to 12:30 pm, Sam". */
export function getBooking(page: Page, name: RegExp): Locator {
  return page.getByRole("button", { name });
}

/** Waits for the element to stop moving, and returns its centre. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts a real touch, which Playwright's own API offers only as a tap. */
async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let current = start;
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [start],
  });
  return {
    async moveTo(target) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        const x = current.x + (target.x - current.x) * progress;
        const y = current.y + (target.y - current.y) * progress;
        await session.send("Input.dispatchTouchEvent", {
          type: "touchMove",
          touchPoints: [{ x, y }],
        });
      }
      current = target;
    },
    async endTouch() {
      await session.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
      });
    },
  };
}

/** Long-presses the booking and moves it by `offset`, leaving the touch in progress. */
export async function startBookingDrag(
  booking: Locator,
  offset: Point,
): Promise<Touch> {
  const page = booking.page();
  const start = await getCenter(booking);
  const touch = await startTouch(page, start);
  await expect(page.getByTestId("drag-preview")).toBeVisible();
  await touch.moveTo({ x: start.x + offset.x, y: start.y + offset.y });
  return touch;
}

/** Drags the booking sideways into the column whose heading matches `heading`. */
export async function dragBookingToColumn(
  booking: Locator,
  heading: RegExp,
): Promise<void> {
  const start = await getCenter(booking);
  const target = await getCenter(
    booking.page().getByRole("heading", { name: heading }),
  );
  const touch = await startBookingDrag(booking, {
    x: target.x - start.x,
    y: 0,
  });
  await touch.endTouch();
}

export function getShopDate(): string {
  return convertToLocalTime(Date.now(), SHOP_TIME_ZONE).date;
}

/** Creates a booking at 8:00 today. */
export async function createBooking(
  api: MemberApiClient,
  overrides: Partial<Schemas["BookingFields"]>,
): Promise<void> {
  const localStart = { date: getShopDate(), minuteOfDay: 8 * 60 };
  const fields = {
    vehicleId: null,
    customerId: null,
    memberId: null,
    start: convertToTimestamp(localStart, SHOP_TIME_ZONE),
    durationMin: 90,
    notes: "Logbook service",
    recurrenceRule: null,
    ...overrides,
  };
  await api.pushMutations([
    { type: "booking.create", recordId: randomUUID(), fields },
  ]);
}

/** Brings the shop to six mechanics, of whom Zoe has the last column. */
export async function addMechanics(
  openApi: (login: TestLogin) => Promise<MemberApiClient>,
  shop: ProShop,
): Promise<void> {
  const adminApi = await openApi(shop.admin);
  for (const name of ADDED_MECHANIC_NAMES) {
    const login = buildNewUserLogin({ name });
    const { data: invite } = await adminApi.http.post<Member>("/invites", {
      email: login.email,
      role: "mechanic",
    });
    const { http } = await openApi(login);
    await http.post(`/invites/${invite.id}/accept`, { name });
  }
}

/** Swipes across the whole grid of a phone, leaving the touch in progress. */
export async function startLeftSwipe(page: Page): Promise<Touch> {
  // Waits until no closing sheet covers the screen.
  await getButton(page, "Today").click({ trial: true });
  const touch = await startTouch(page, { x: 370, y: 500 });
  await touch.moveTo({ x: 50, y: 500 });
  return touch;
}

export async function swipeLeft(page: Page): Promise<void> {
  const touch = await startLeftSwipe(page);
  await touch.endTouch();
}
