import { useSyncExternalStore } from "react";

import { EventChannel } from "../src/utils/EventChannel";

interface Prompt<Option> {
  title: string;
  options: Option[];
  /** Closes the prompt. `option` is null if the user cancelled. */
  submitSelection(option: Option | null): void;
}

/** Connects a fake adapter, which is outside React, to the sheet that shows its prompt. */
export class PromptController<Option> {
  readonly changes = new EventChannel();
  private prompt: Prompt<Option> | null = null;

  readonly getPrompt = (): Prompt<Option> | null => this.prompt;

  /** Resolves to null if the user cancels. */
  requestSelection(title: string, options: Option[]): Promise<Option | null> {
    return new Promise((resolve) => {
      this.setPrompt({
        title,
        options,
        submitSelection: (option) => {
          this.setPrompt(null);
          resolve(option);
        },
      });
    });
  }

  private setPrompt(prompt: Prompt<Option> | null): void {
    this.prompt = prompt;
    this.changes.emitEvent();
  }
}

export function usePrompt<Option>({
  changes,
  getPrompt,
}: PromptController<Option>): Prompt<Option> | null {
  return useSyncExternalStore(changes.addListener, getPrompt);
}
