import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../../test/builders/jobs";
import { buildLocalImage, buildPhoto } from "../../../../test/builders/photos";
import { getTimestamp } from "../../../../test/clock";
import { renderJobCard } from "../../../../test/renderJobCard";
import { savePhotoFile } from "../../../../test/server/routes/photoRoutes";
import { flushUpdates, pressButton } from "../../../../test/userActions";

const jobCard = buildJobCard();
const photo = buildPhoto(jobCard.job);
const records = { photos: [photo] };

function queryButton(name: string) {
  return screen.queryByRole("button", { name });
}

test("a colleague's photo is a placeholder until its file arrives", async () => {
  await renderJobCard(jobCard, { records });

  await pressButton("Photo 1, Waiting");

  expect(screen.getByText(/once the device that took it/)).toBeOnTheScreen();
});

test("a placeholder cannot be zoomed", async () => {
  await renderJobCard(jobCard, { records });

  await pressButton("Photo 1, Waiting");

  expect(screen.getByRole("switch", { name: "Zoom" })).toBeDisabled();
});

test("the grid downloads only thumbnails", async () => {
  const { adapters, server } = await renderJobCard(jobCard, { records });

  savePhotoFile(server, photo);
  await flushUpdates();

  expect([...adapters.fileStore.files.keys()]).toEqual([
    expect.stringContaining("/thumbnails/"),
  ]);
});

test("a file over 15 MB does not stop the rest of a selection", async () => {
  const { adapters, server } = await renderJobCard(jobCard);
  adapters.images.selection = [
    buildLocalImage({ byteCount: 16_000_000 }),
    buildLocalImage(),
  ];

  await pressButton("Add photo");
  await pressButton("Choose from library");

  expect(screen.getByText(/over 15 MB/)).toBeOnTheScreen();
  expect(server.records.listRecords("photos")).toHaveLength(1);
});

test("a deleted photo can be restored", async () => {
  await renderJobCard(jobCard, { role: "mechanic", records });
  await pressButton("Photo 1, Waiting");
  await pressButton("Delete photo");

  await pressButton("Undo");

  expect(queryButton("Photo 1, Waiting")).toBeOnTheScreen();
});

test("the front desk cannot delete a mechanic's photo", async () => {
  await renderJobCard(jobCard, { role: "front_desk", records });

  await pressButton("Photo 1, Waiting");

  expect(queryButton("Delete photo")).not.toBeOnTheScreen();
});

test("the viewer reports a deletion on another device", async () => {
  const { server } = await renderJobCard(jobCard, { records });
  await pressButton("Photo 1, Waiting");

  server.records.saveRecord("photos", { ...photo, deletedAt: getTimestamp() });
  await flushUpdates();

  expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
});

test("a failed upload can be retried from the viewer", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });
  await pressButton("Photo");
  server.uploadRejectionCode = "invalid_image";
  await pressButton("Take photo");
  await pressButton("Done");
  server.uploadRejectionCode = null;

  await pressButton("Photo 1, Failed");
  await pressButton("Try again");

  expect(screen.getByText(/Uploaded/)).toBeOnTheScreen();
});

test("the camera does not open on the free plan", async () => {
  await renderJobCard(jobCard, { role: "admin", shop: { plan: "free" } });

  await pressButton("Photo");

  expect(queryButton("Take photo")).not.toBeOnTheScreen();
});

test("a library that cannot be opened links to system settings", async () => {
  const { adapters } = await renderJobCard(jobCard);
  jest
    .spyOn(adapters.images, "pickImages")
    .mockRejectedValue(new Error("Access denied"));
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await pressButton("Add photo");
  await pressButton("Choose from library");

  await pressButton("Open Settings");

  expect(adapters.camera.openSystemSettings).toHaveBeenCalled();
});
