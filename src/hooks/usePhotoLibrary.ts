import { useAdapters } from "../context/AdaptersContext";
import { useFeedback } from "../context/FeedbackProvider";
import { logUnexpectedError } from "../services/logUnexpectedError";
import { usePhotoActions } from "./usePhotos";

/**
 * Returns a function that opens the library and adds the selection to the job. It
 * resolves when the picker closes; `onAdded` follows for each photo once it is saved.
 */
export function usePhotoLibrary(
  jobId: string,
  onAdded?: (photoId: string) => void,
): (maxCount: number) => Promise<void> {
  const { camera, images } = useAdapters();
  const { showError, showToast } = useFeedback();
  const { addLibraryPhoto } = usePhotoActions();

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
      for (const image of await images.pickImages(maxCount)) {
        addLibraryPhoto(jobId, image).then(onAdded, showError);
      }
    } catch (error) {
      logUnexpectedError(error);
      showAccessHelp();
    }
  };
}
