import { useState } from "react";
import { ValidationError } from "yup";

import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { createMoneySchema } from "../../../domain/fieldSchemas";
import { usePartLineActions } from "../../../hooks/usePartLines";

export interface PriceEditor {
  /** Null until the user types, so that visiting the field never writes a stale price. */
  typedText: string | null;
  errorMessage: string | null;
  setTypedText(text: string): void;
  /** Sets `errorMessage` and returns whether `typedText` can be saved. */
  validateTypedText(): boolean;
  saveTypedText(): void;
  /** Saves `unitPrice` and discards `typedText`, which the next blur would save over it. */
  acceptPrice(unitPrice: string): Promise<void>;
}

/** The state of a part line's price while it is edited on the card. */
export function usePriceEditor(lineId: string): PriceEditor {
  const { locale } = useAdapters().device;
  const { showError } = useFeedback();
  const { updatePartLine } = usePartLineActions();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function parseTypedText(): string | null {
    return createMoneySchema(locale).validateSync(typedText);
  }

  function validateTypedText(): boolean {
    try {
      parseTypedText();
      return true;
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      setErrorMessage(error.message);
      return false;
    }
  }

  async function savePrice(unitPrice: string | null): Promise<void> {
    try {
      await updatePartLine(lineId, { unitPrice });
      setTypedText(null);
      setErrorMessage(null);
    } catch (error) {
      showError(error);
    }
  }

  function saveTypedText(): void {
    if (typedText !== null && validateTypedText())
      void savePrice(parseTypedText());
  }

  function acceptPrice(unitPrice: string): Promise<void> {
    setTypedText(null);
    return savePrice(unitPrice);
  }

  return {
    typedText,
    errorMessage,
    setTypedText,
    validateTypedText,
    saveTypedText,
    acceptPrice,
  };
}
