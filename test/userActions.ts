/** Each action resolves once the app has finished reacting, so assertions can use `getBy`. */
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

type Name = string | RegExp;

// Each cycle renders once, and a render can start a query that needs the next cycle.
const RENDER_CYCLE_COUNT = 10;
const RENDER_CYCLE_DURATION_MS = 50;

/** Advances the clock by `durationMs` and fires the timers that fall due. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending queries, requests and animations. It advances the clock by 500 ms. */
export async function flushUpdates(): Promise<void> {
  for (let index = 0; index < RENDER_CYCLE_COUNT; index += 1) {
    await advanceTimers(RENDER_CYCLE_DURATION_MS);
  }
}

/** Queries the topmost sheet if one is open, because it covers everything else. */
export function getTopLayer(): ReturnType<typeof within> {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl("button", name);
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await flushUpdates();
}

export async function fillAndBlurField(
  label: Name,
  text: string,
): Promise<void> {
  await fillField(label, text);
  fireEvent(getTopLayer().getByLabelText(label), "blur");
  await flushUpdates();
}

/** Finds the tab by label, because its role is "button" on iOS and "tab" on Android. */
export async function pressTab(label: Name): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}
