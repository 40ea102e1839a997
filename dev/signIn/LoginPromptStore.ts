import type { Unsubscribe } from "../../src/types/adapters";
import type { TestLogin } from "../DevApiClient";

export interface LoginPrompt {
  logins: TestLogin[];
  /** Closes the prompt. `login` is null if the user cancelled. */
  submitSelection(login: TestLogin | null): void;
}

/** Connects the sign-in stand-in, which is outside React, to the login picker. */
export class LoginPromptStore {
  private prompt: LoginPrompt | null = null;
  private readonly listeners = new Set<() => void>();

  readonly getPrompt = (): LoginPrompt | null => this.prompt;

  readonly addListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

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
    this.listeners.forEach((listener) => listener());
  }
}
