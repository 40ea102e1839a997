import { type RefObject, useState } from "react";

import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { MAX_LIBRARY_SELECTION_COUNT } from "../../../domain/photos";
import { usePhotoActions } from "../../../hooks/usePhotos";
import type { CameraHandle } from "../../../types/camera";
import { getErrorMessage } from "../../../utils/errorMessages";

interface PhotoCapture {
  addedPhotoIds: string[];
  isCapturing: boolean;
  errorMessage: string | null;
  capturePhoto(): void;
  openLibrary(): void;
}

/** Adds photos to the job for as long as the camera is open. */
export function usePhotoCapture(
  jobId: string,
  cameraRef: RefObject<CameraHandle | null>,
  onSinglePhoto?: (photoId: string) => void,
): PhotoCapture {
  const { haptics, images } = useAdapters();
  const { showError } = useFeedback();
  const { addPhoto, addLibraryPhoto } = usePhotoActions();
  const [addedPhotoIds, setAddedPhotoIds] = useState<string[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleAdded(photoId: string): void {
    setAddedPhotoIds((photoIds) => [...photoIds, photoId]);
    onSinglePhoto?.(photoId);
  }

  function handleError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
    // The toast reports a save that fails after the camera has closed.
    showError(error);
  }

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    haptics.playFeedback("impact");
    setErrorMessage(null);
    setIsCapturing(true);
    try {
      const uri = await cameraRef.current.takePicture();
      const savePromise = addPhoto(jobId, uri).then(handleAdded, handleError);
      // In a series, the next capture does not wait for this photo to be resized.
      if (onSinglePhoto) await savePromise;
    } catch (error) {
      handleError(error);
    }
    setIsCapturing(false);
  }

  function openLibrary(): void {
    setErrorMessage(null);
    const maxCount = onSinglePhoto ? 1 : MAX_LIBRARY_SELECTION_COUNT;
    images.pickImages(maxCount).then((selection) => {
      for (const image of selection) {
        addLibraryPhoto(jobId, image).then(handleAdded, handleError);
      }
    }, handleError);
  }

  return {
    addedPhotoIds,
    isCapturing,
    errorMessage,
    capturePhoto,
    openLibrary,
  };
}
