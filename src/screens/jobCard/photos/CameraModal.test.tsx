import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildInvoicedFields,
  buildJobCard,
} from "../../../../test/builders/jobs";
import { buildLocalImage } from "../../../../test/builders/photos";
import { renderJobCard } from "../../../../test/renderJobCard";
import {
  flushUpdates,
  getTopLayer,
  pressButton,
  pressControl,
} from "../../../../test/userActions";

const jobCard = buildJobCard();

async function openCamera({ isPermissionGranted = true } = {}) {
  const app = await renderJobCard(jobCard, { role: "mechanic" });
  app.adapters.camera.isPermissionGranted = isPermissionGranted;
  await pressButton("Photo");
  return app;
}

test("the camera stays open for a series of photos", async () => {
  await openCamera();

  await pressButton("Take photo");
  await pressButton("Take photo");

  expect(screen.getByText("2 photos added")).toBeOnTheScreen();
});

test("the torch switch turns the torch on", async () => {
  await openCamera();

  await pressControl("switch", "Torch");

  expect(screen.getByTestId("cameraPreview")).toHaveProp("isTorchOn", true);
});

test("a denied permission links to system settings", async () => {
  const { adapters } = await openCamera({ isPermissionGranted: false });

  await pressButton("Open Settings");

  expect(adapters.camera.openSystemSettings).toHaveBeenCalled();
});

test("the camera starts once access is granted in system settings", async () => {
  const { adapters } = await openCamera({ isPermissionGranted: false });

  adapters.camera.isPermissionGranted = true;
  adapters.device.foregroundEvents.emitEvent();
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("a camera that fails to start can be retried", async () => {
  await openCamera();
  fireEvent(screen.getByTestId("cameraPreview"), "error");

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("a library file over 50 megapixels is refused with the reason", async () => {
  const { adapters } = await openCamera();
  adapters.images.selection = [buildLocalImage({ width: 20_000 })];

  await pressButton("Library");

  expect(getTopLayer().getByText(/over 50 megapixels/)).toBeOnTheScreen();
});

test.each(["Take photo", "Library"])(
  "%s is disabled when the job is invoiced on another device",
  async (name) => {
    const { server } = await openCamera();

    server.records.saveRecord("jobs", {
      ...jobCard.job,
      ...buildInvoicedFields(),
    });
    await flushUpdates();

    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);
