import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useFeedback } from "../context/FeedbackProvider";

/** Raises toasts by a control's `height` while its screen is focused, so that none covers it. */
export function useToastClearance(height: number): void {
  const { addToastOffset } = useFeedback();
  useFocusEffect(
    useCallback(() => addToastOffset(height), [addToastOffset, height]),
  );
}
