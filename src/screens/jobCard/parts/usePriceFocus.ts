import { useState } from "react";
import type { TextInput } from "react-native";

/** Moves the focus between a section's price inputs. Its identity is stable. */
export interface PriceFocus {
  registerInput(lineId: string, input: TextInput | null): void;
  setIsFocused(isFocused: boolean): void;
  /** Closes the keyboard if there is no `nextLineId`. */
  moveFocus(lineId: string, nextLineId: string | undefined): void;
}

export function usePriceFocus(): {
  priceFocus: PriceFocus;
  isPriceFocused: boolean;
} {
  const [isPriceFocused, setIsFocused] = useState(false);
  const [priceFocus] = useState((): PriceFocus => {
    const inputsByLineId = new Map<string, TextInput | null>();
    return {
      setIsFocused,
      registerInput(lineId, input) {
        inputsByLineId.set(lineId, input);
      },
      moveFocus(lineId, nextLineId) {
        if (nextLineId) inputsByLineId.get(nextLineId)?.focus();
        else inputsByLineId.get(lineId)?.blur();
      },
    };
  });
  return { priceFocus, isPriceFocused };
}
