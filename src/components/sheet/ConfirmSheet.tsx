import { useState } from "react";

import { getErrorMessage } from "../../utils/errorMessages";
import { AppText } from "../AppText";
import { ErrorBanner } from "../ErrorBanner";
import { FooterButton } from "../FooterButton";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleConfirm(): Promise<void> {
    setIsConfirming(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsConfirming(false);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FooterButton variant="secondary" label="Cancel" onPress={onClose} />
          <FooterButton
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <AppText color="muted">{message}</AppText>
      {errorMessage && <ErrorBanner title={errorMessage} />}
    </Sheet>
  );
}
