import { App } from "../App";
import { StoreSheet } from "./billing/StoreSheet";
import { createDevAdapters } from "./createDevAdapters";
import type { TestLogin } from "./DevApiClient";
import { PromptController } from "./PromptController";
import { PushOverlay } from "./push/PushOverlay";
import { PushOverlayEvents } from "./push/PushOverlayEvents";
import { LoginPicker } from "./signIn/LoginPicker";

const loginPromptController = new PromptController<TestLogin>();
const storePromptController = new PromptController<string>();
const pushOverlayEvents = new PushOverlayEvents();
const adapters = createDevAdapters(
  loginPromptController,
  storePromptController,
  pushOverlayEvents,
);

export function DevApp() {
  return (
    <>
      <App adapters={adapters} />
      <LoginPicker controller={loginPromptController} />
      <StoreSheet controller={storePromptController} />
      <PushOverlay events={pushOverlayEvents} />
    </>
  );
}
