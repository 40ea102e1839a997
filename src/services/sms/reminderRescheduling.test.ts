import assert from "node:assert";

import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { flushPromises } from "../../../test/clock";
import { createTestDevice } from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import { deriveOccurrenceId } from "../../domain/bookingIds";
import { findBookingDetails } from "../bookings/bookingDetailsService";
import { updateBooking } from "../bookings/bookingService";

test("a changed recurrence names the occurrence whose reminder the new series keeps", async () => {
  const series = buildBooking({ recurrenceRule: WEEKLY_RULE });
  const server = createShopServer({ records: { bookings: [series] } });
  const { services } = await createTestDevice(server, "front_desk");
  const reference = { bookingId: series.id, originalDate: "2026-03-17" };
  const details = await findBookingDetails(
    services,
    reference,
    "Australia/Perth",
  );
  assert(details?.seriesPosition);
  const onMutation = jest.spyOn(server, "getRejectionCode");

  await updateBooking(services, details, {
    ...details.occurrence,
    customer: null,
    vehicle: null,
    recurrence: { ...details.seriesPosition.remainingRecurrence, interval: 2 },
  });
  await flushPromises();

  expect(onMutation.mock.lastCall?.[0]).toMatchObject({
    type: "booking.create",
    replacedOccurrenceId: deriveOccurrenceId(series.id, "2026-03-17"),
  });
});
