import { useFeedback } from "../context/FeedbackProvider";
import { useImagePicker } from "./useImagePicker";
import { usePhotoActions } from "./usePhotos";

/**
 * Returns a function that opens the library and adds the selection to the job. It
 * resolves when the picker closes; `onAdded` follows for each photo once it is saved.
 */
export function usePhotoLibrary(
  jobId: string,
  onAdded?: (photoId: string) => void,
): (maxCount: number) => Promise<void> {
  const { showError } = useFeedback();
  const { addLibraryPhoto } = usePhotoActions();
  const pickImages = useImagePicker();

  return async (maxCount) => {
    for (const image of await pickImages(maxCount)) {
      addLibraryPhoto(jobId, image).then(onAdded, showError);
    }
  };
}
