import { type RefObject, useState } from "react";

import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { MAX_LIBRARY_SELECTION_COUNT } from "../../../domain/photos";
import { usePhotoLibrary } from "../../../hooks/usePhotoLibrary";
import { usePhotoActions } from "../../../hooks/usePhotos";
import type { CameraHandle } from "../../../types/camera";

interface PhotoCapture {
  addedPhotoIds: string[];
  isCapturing: boolean;
  capturePhoto(): void;
  openLibrary(): void;
}

/** Adds photos to the job for as long as the camera is open. */
export function usePhotoCapture(
  jobId: string,
  cameraRef: RefObject<CameraHandle | null>,
  onSinglePhoto?: (photoId: string) => void,
): PhotoCapture {
  const { haptics } = useAdapters();
  const { showError } = useFeedback();
  const { addPhoto } = usePhotoActions();
  const [addedPhotoIds, setAddedPhotoIds] = useState<string[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);
  const pickPhotos = usePhotoLibrary(jobId, handleAdded);

  function handleAdded(photoId: string): void {
    setAddedPhotoIds((photoIds) => [...photoIds, photoId]);
    onSinglePhoto?.(photoId);
  }

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    haptics.playFeedback("impact");
    setIsCapturing(true);
    try {
      const uri = await cameraRef.current.takePicture();
      const savePromise = addPhoto(jobId, uri).then(handleAdded, showError);
      // In a series, the next capture does not wait for this photo to be resized.
      if (onSinglePhoto) await savePromise;
    } catch (error) {
      showError(error);
    }
    setIsCapturing(false);
  }

  function openLibrary(): void {
    void pickPhotos(onSinglePhoto ? 1 : MAX_LIBRARY_SELECTION_COUNT);
  }

  return { addedPhotoIds, isCapturing, capturePhoto, openLibrary };
}
