import { screen } from "@testing-library/react-native";

import { buildBooking } from "../../../test/builders/bookings";
import { buildCustomer } from "../../../test/builders/customers";
import { buildVehicle } from "../../../test/builders/vehicles";
import { renderCalendar } from "../../../test/renderCalendar";
import { fillField, pressButton } from "../../../test/userActions";

describe("the notice of an owner change", () => {
  const NOTICE_TITLE = "This changes the owner of AB12CD";
  const owner = buildCustomer({ name: "Priya Shah" });
  const previousOwner = buildCustomer({ name: "Omar Haddad" });
  const vehicle = buildVehicle(owner, { registration: "AB12CD" });

  async function openEditorForCustomer(customerId: string): Promise<void> {
    await renderCalendar({
      records: {
        customers: [owner, previousOwner],
        vehicles: [vehicle],
        bookings: [buildBooking({ vehicleId: vehicle.id, customerId })],
      },
    });
    await pressButton(/Fleet check,/);
    await pressButton("Edit");
  }

  test("shows when another customer is entered", async () => {
    await openEditorForCustomer(owner.id);

    await pressButton("Change customer");
    await fillField("Customer name", "Tom Reid");

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test("is absent when the current owner is chosen", async () => {
    await openEditorForCustomer(previousOwner.id);

    await pressButton("Change customer");
    await fillField("Customer name", "Priya");
    await pressButton(/^Priya Shah/);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test("is absent from a booking that predates the current owner", async () => {
    await openEditorForCustomer(previousOwner.id);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
