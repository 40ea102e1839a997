import { MenuSheet } from "../../../components/sheet/MenuSheet";
import { MAX_LIBRARY_SELECTION_COUNT } from "../../../domain/photos";
import { usePhotoLibrary } from "../../../hooks/usePhotoLibrary";

interface Props {
  jobId: string;
  onOpenCamera(): void;
  onClose(): void;
}

export function PhotoSourceSheet({ jobId, onOpenCamera, onClose }: Props) {
  const pickPhotos = usePhotoLibrary(jobId);

  // iOS presents the picker from this sheet, which must stay mounted until it closes.
  function openLibrary(): void {
    void pickPhotos(MAX_LIBRARY_SELECTION_COUNT).then(onClose);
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
