import { MenuSheet } from "../../../components/sheet/MenuSheet";
import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { MAX_LIBRARY_SELECTION_COUNT } from "../../../domain/photos";
import { usePhotoActions } from "../../../hooks/usePhotos";

interface Props {
  jobId: string;
  onOpenCamera(): void;
  onClose(): void;
}

export function PhotoSourceSheet({ jobId, onOpenCamera, onClose }: Props) {
  const { images } = useAdapters();
  const { showError } = useFeedback();
  const { addLibraryPhoto } = usePhotoActions();

  // iOS presents the picker from this sheet, which must stay mounted until it closes.
  function openLibrary(): void {
    images
      .pickImages(MAX_LIBRARY_SELECTION_COUNT)
      .then((selection) => {
        for (const image of selection) {
          addLibraryPhoto(jobId, image).catch(showError);
        }
      }, showError)
      .finally(onClose);
  }

  return (
    <MenuSheet
      title="Add photos"
      items={[
        { icon: "camera", label: "Take photos", onPress: onOpenCamera },
        { icon: "images", label: "Choose from library", onPress: openLibrary },
      ]}
      onClose={onClose}
    />
  );
}
