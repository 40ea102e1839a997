import { useEffect, useRef, useState } from "react";
import {
  type FlatList,
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { IconButton } from "../../../components/IconButton";
import { useFeedback } from "../../../context/FeedbackProvider";
import { useCurrentMember } from "../../../context/ShopProvider";
import { isJobLocked } from "../../../domain/permissions";
import { canDeletePhoto } from "../../../domain/photos";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useIsReadOnly } from "../../../hooks/useIsReadOnly";
import { usePhotos } from "../../../hooks/usePhotos";
import { sizes, spacing } from "../../../theme/tokens";
import type { Job, Photo } from "../../../types/api";
import { FullScreenModal } from "./FullScreenModal";
import { OverlayButton } from "./OverlayButton";
import { PhotoCaption } from "./PhotoCaption";
import { PhotoPager } from "./PhotoPager";
import { ZoomSwitch } from "./ZoomSwitch";

interface Props {
  job: Job;
  initialPhotoId: string;
  onClose(): void;
}

export function PhotoViewer({ job, initialPhotoId, onClose }: Props) {
  const member = useCurrentMember();
  const isReadOnly = useIsReadOnly();
  const { showError, showToast } = useFeedback();
  const deletePhoto = useDeleteLine("photo", "Photo deleted");
  const { data: photos = [], isSuccess } = usePhotos(job.id);
  const windowSize = useWindowDimensions();
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [pagerLayout, setPagerLayout] = useState<LayoutRectangle | null>(null);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = pagerLayout ?? windowSize;
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const isDeleted = isSuccess && !photo;

  useEffect(() => {
    if (!isDeleted) return;
    showToast({ message: "That photo was deleted on another device." });
    onClose();
  }, [isDeleted, showToast, onClose]);

  if (!photo) return null;

  function handlePhotoChange({ id }: Photo): void {
    setPhotoId(id);
    setIsZoomed(false);
  }

  function scrollToPhoto(targetIndex: number): void {
    pagerRef.current?.scrollToIndex({ index: targetIndex, animated: false });
  }

  // The viewer closes because it would cover the toast that offers Undo.
  function handleDelete(): void {
    onClose();
    deletePhoto(photoId).catch(showError);
  }

  return (
    <FullScreenModal
      title={`Photo ${index + 1} of ${photos.length}`}
      onClose={onClose}
      headerAction={
        !isReadOnly &&
        !isJobLocked(job) &&
        canDeletePhoto(member, photo) && (
          <IconButton
            icon="trash-outline"
            color="white"
            accessibilityLabel="Delete photo"
            onPress={handleDelete}
          />
        )
      }
    >
      <View
        style={styles.pager}
        onLayout={({ nativeEvent }) => setPagerLayout(nativeEvent.layout)}
      >
        <PhotoPager
          // Remounting restores the current photo when the page offsets change.
          key={`${width}/${photos.length}`}
          ref={pagerRef}
          photos={photos}
          currentIndex={index}
          width={width}
          height={height}
          isZoomed={isZoomed}
          onPhotoChange={handlePhotoChange}
          onZoomChange={setIsZoomed}
        />
      </View>
      <View style={styles.footer}>
        <PhotoCaption photo={photo} />
        <View style={styles.controls}>
          <OverlayButton
            icon="chevron-back"
            label="Previous"
            disabled={index === 0}
            onPress={() => scrollToPhoto(index - 1)}
          />
          <ZoomSwitch
            photo={photo}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
          <OverlayButton
            icon="chevron-forward"
            label="Next"
            disabled={index === photos.length - 1}
            onPress={() => scrollToPhoto(index + 1)}
          />
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
  footer: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  controls: { flexDirection: "row", justifyContent: "space-around" },
});
