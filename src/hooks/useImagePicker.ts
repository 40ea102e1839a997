import { useAdapters } from "../context/AdaptersContext";
import { useFeedback } from "../context/FeedbackProvider";
import { logUnexpectedError } from "../services/logUnexpectedError";
import type { LocalImage } from "../types/media";

/**
 * Returns a function that opens the library and resolves to the selection. That is empty
 * if the user cancels, or if the picker fails, which a toast then explains.
 */
export function useImagePicker(): (maxCount: number) => Promise<LocalImage[]> {
  const { camera, images } = useAdapters();
  const { showError, showToast } = useFeedback();

  // The system picker has no permission to query, so any failure may be a restriction.
  function showAccessHelp(): void {
    showToast({
      message:
        "Hoistbook couldn’t open your photos. Check that photo access is allowed.",
      action: {
        label: "Open Settings",
        onPress: () => camera.openSystemSettings().catch(showError),
      },
    });
  }

  return async (maxCount) => {
    try {
      return await images.pickImages(maxCount);
    } catch (error) {
      logUnexpectedError(error);
      showAccessHelp();
      return [];
    }
  };
}
