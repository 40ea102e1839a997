import { EventChannel } from "../../src/utils/EventChannel";

interface StorePrompt {
  title: string;
  /** The first label is the main action. */
  labels: string[];
  /** Closes the prompt. `label` is null if the user cancelled. */
  submitSelection(label: string | null): void;
}

/** Connects `FakeBilling`, which is outside React, to `StoreSheet`. */
export class StorePromptController {
  readonly changes = new EventChannel();
  private prompt: StorePrompt | null = null;

  readonly getPrompt = (): StorePrompt | null => this.prompt;

  /** Resolves to undefined if the user cancels. */
  requestSelection<Value>(
    title: string,
    valuesByLabel: Record<string, Value>,
  ): Promise<Value | undefined> {
    return new Promise((resolve) => {
      this.setPrompt({
        title,
        labels: Object.keys(valuesByLabel),
        submitSelection: (label) => {
          this.setPrompt(null);
          resolve(label === null ? undefined : valuesByLabel[label]);
        },
      });
    });
  }

  private setPrompt(prompt: StorePrompt | null): void {
    this.prompt = prompt;
    this.changes.emitEvent();
  }
}
