import { App } from "../App";
import { createDevAdapters } from "./createDevAdapters";
import { LoginPicker } from "./signIn/LoginPicker";
import { LoginPromptStore } from "./signIn/LoginPromptStore";

const loginPromptStore = new LoginPromptStore();
const adapters = createDevAdapters(loginPromptStore);

export function DevApp() {
  return (
    <>
      <App adapters={adapters} />
      <LoginPicker store={loginPromptStore} />
    </>
  );
}
