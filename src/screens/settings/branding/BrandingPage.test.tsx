import { fireEvent, screen } from "@testing-library/react-native";

import {
  getServerShop,
  renderSettingsPage,
} from "../../../../test/renderSettings";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../../test/userActions";

const LOGO = { uri: "file:///logo.png", width: 400, height: 400 };

async function moveSlider(label: string, value: number): Promise<void> {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await flushUpdates();
}

test("a swatch changes the preview before it is saved", async () => {
  const app = await renderSettingsPage(/Branding/);

  await pressControl("radio", "Yellow");

  expect(screen.getByLabelText(/Preview .* #FACC15/)).toBeOnTheScreen();
  expect(getServerShop(app)?.brandColor).not.toBe("#FACC15");
});

test("any typed colour code is saved", async () => {
  const app = await renderSettingsPage(/Branding/);

  await fillField("Colour code", " 8a2be2");
  await pressButton("Save");

  expect(getServerShop(app)?.brandColor).toBe("#8A2BE2");
});

test("an invalid colour code is explained", async () => {
  await renderSettingsPage(/Branding/);

  await fillField("Colour code", "#12");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/colour code like/);
});

test("the sliders keep their hue while the colour is black", async () => {
  await renderSettingsPage(/Branding/, { shop: { brandColor: "#0000FF" } });

  await moveSlider("Brightness", 0);
  await moveSlider("Brightness", 80);

  expect(screen.getByLabelText("Colour code")).toHaveDisplayValue("#0000CC");
});

test("a chosen logo is uploaded and saved as a PNG", async () => {
  const app = await renderSettingsPage(/Branding/);
  app.adapters.images.selection = [LOGO];

  await pressButton("Choose logo");
  await pressButton("Save");

  expect(getServerShop(app)?.logoKey).toMatch(/\.png$/);
});

test("a logo can be removed", async () => {
  const app = await renderSettingsPage(/Branding/, {
    shop: { logoKey: "logo.png" },
  });

  await pressButton("Remove logo");
  await pressButton("Save");

  expect(getServerShop(app)?.logoKey).toBeNull();
});

test("cancelling the picker keeps the logo", async () => {
  const app = await renderSettingsPage(/Branding/, {
    shop: { logoKey: "logo.png" },
  });

  await pressButton("Change logo");
  await pressButton("Save");

  expect(getServerShop(app)?.logoKey).toBe("logo.png");
});

test("a failed upload is explained", async () => {
  const { adapters, network } = await renderSettingsPage(/Branding/);
  adapters.images.selection = [LOGO];
  network.isOffline = true;

  await pressButton("Choose logo");

  expect(screen.getByText("Your logo wasn’t uploaded")).toBeOnTheScreen();
});

test("a library that cannot be opened links to system settings", async () => {
  const { adapters } = await renderSettingsPage(/Branding/);
  jest
    .spyOn(adapters.images, "pickImages")
    .mockRejectedValue(new Error("Access denied"));
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await pressButton("Choose logo");

  await pressButton("Open Settings");

  expect(adapters.camera.openSystemSettings).toHaveBeenCalled();
});
