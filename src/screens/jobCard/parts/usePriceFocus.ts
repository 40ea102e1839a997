import { useState } from "react";
import type { TextInput } from "react-native";

/** Moves the focus between a card's price inputs. Its identity is stable. */
export interface PriceFocus {
  registerInput(lineId: string, input: TextInput | null): void;
  reportFocus(lineId: string): void;
  reportBlur(lineId: string): void;
  /** Closes the keyboard if there is no `nextLineId`. */
  moveFocus(lineId: string, nextLineId: string | undefined): void;
}

export interface PriceFocusState {
  priceFocus: PriceFocus;
  focusedLineId: string | null;
  /** Unlike `focusedLineId`, it keeps its value after a blur. */
  lastFocusedLineId: string | null;
}

export function usePriceFocus(): PriceFocusState {
  const [focusedLineId, setFocusedLineId] = useState<string | null>(null);
  const [lastFocusedLineId, setLastFocusedLineId] = useState<string | null>(
    null,
  );
  const [priceFocus] = useState((): PriceFocus => {
    const inputsByLineId = new Map<string, TextInput | null>();
    return {
      registerInput(lineId, input) {
        inputsByLineId.set(lineId, input);
      },
      reportFocus(lineId) {
        setFocusedLineId(lineId);
        setLastFocusedLineId(lineId);
      },
      reportBlur(lineId) {
        setFocusedLineId((currentId) =>
          currentId === lineId ? null : currentId,
        );
      },
      moveFocus(lineId, nextLineId) {
        if (nextLineId) inputsByLineId.get(nextLineId)?.focus();
        else inputsByLineId.get(lineId)?.blur();
      },
    };
  });
  return { priceFocus, focusedLineId, lastFocusedLineId };
}
