import { EventChannel } from "../../src/utils/EventChannel";
import type { TestLogin } from "../DevApiClient";

interface LoginPrompt {
  logins: TestLogin[];
  /** Closes the prompt. `login` is null if the user cancelled. */
  submitSelection(login: TestLogin | null): void;
}

/** Connects the sign-in stand-in, which is outside React, to the login picker. */
export class LoginPromptStore {
  readonly changes = new EventChannel();
  private prompt: LoginPrompt | null = null;

  readonly getPrompt = (): LoginPrompt | null => this.prompt;

  requestLogin(logins: TestLogin[]): Promise<TestLogin | null> {
    return new Promise((resolve) => {
      this.setPrompt({
        logins,
        submitSelection: (login) => {
          this.setPrompt(null);
          resolve(login);
        },
      });
    });
  }

  private setPrompt(prompt: LoginPrompt | null): void {
    this.prompt = prompt;
    this.changes.emitEvent();
  }
}
