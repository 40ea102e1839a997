import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { logUnexpectedError } from "../services/logUnexpectedError";
import { getErrorMessage } from "../utils/errorMessages";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Feedback {
  showToast(toast: Toast): void;
  showError(error: unknown): void;
  hideToast(): void;
  /** Raises toasts by `height` points until the returned function is called. */
  addToastOffset(height: number): () => void;
}

const FeedbackContext = createContext<Feedback | null>(null);
const ToastContext = createContext<Toast | null>(null);
const ToastOffsetContext = createContext(0);

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [toastOffset, setToastOffset] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: setToast,
      showError(error) {
        logUnexpectedError(error);
        setToast({ message: getErrorMessage(error) });
      },
      hideToast: () => setToast(null),
      addToastOffset(height) {
        setToastOffset((offset) => offset + height);
        return () => setToastOffset((offset) => offset - height);
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>
        <ToastOffsetContext value={toastOffset}>{children}</ToastOffsetContext>
      </ToastContext>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, "FeedbackProvider");
}

export function useCurrentToast(): Toast | null {
  return useContext(ToastContext);
}

export function useToastOffset(): number {
  return useContext(ToastOffsetContext);
}
