import { App } from "../App";
import { StorePromptController } from "./billing/StorePromptController";
import { StoreSheet } from "./billing/StoreSheet";
import { createDevAdapters } from "./createDevAdapters";
import { PushOverlay } from "./push/PushOverlay";
import { PushOverlayEvents } from "./push/PushOverlayEvents";
import { LoginPicker } from "./signIn/LoginPicker";
import { LoginPromptStore } from "./signIn/LoginPromptStore";

const loginPromptStore = new LoginPromptStore();
const storePromptController = new StorePromptController();
const pushOverlayEvents = new PushOverlayEvents();
const adapters = createDevAdapters(
  loginPromptStore,
  storePromptController,
  pushOverlayEvents,
);

export function DevApp() {
  return (
    <>
      <App adapters={adapters} />
      <LoginPicker store={loginPromptStore} />
      <StoreSheet controller={storePromptController} />
      <PushOverlay events={pushOverlayEvents} />
    </>
  );
}
