import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { usePaywall } from "../../../context/PaywallProvider";
import { useShop } from "../../../context/ShopProvider";
import { usePhotos } from "../../../hooks/usePhotos";
import { radii, spacing } from "../../../theme/tokens";
import type { SectionProps } from "../sectionProps";
import { PhotoTile } from "./PhotoTile";

export const PhotosSection = memo(function PhotosSection({
  jobId,
  isEditable,
  onOpenSheet,
}: SectionProps) {
  const query = usePhotos(jobId);
  const { plan } = useShop();
  const { requirePro } = usePaywall();
  const addAction = {
    accessibilityLabel: "Add photo",
    onPress: () =>
      requirePro("photos", () => onOpenSheet({ kind: "photoSource" })),
  };
  const emptyMessage =
    plan === "free" && isEditable
      ? "Keep photos of worn parts and damage with Pro."
      : "No photos on this job.";

  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(photos) => (
        <SectionCard
          icon="camera"
          title="Photos"
          summary={String(photos.length || "")}
          addAction={isEditable ? addAction : undefined}
        >
          {photos.length === 0 ? (
            <SectionMessage>{emptyMessage}</SectionMessage>
          ) : (
            <View style={styles.grid}>
              {photos.map((photo, index) => (
                <ChangeHighlight
                  key={photo.id}
                  recordId={photo.id}
                  style={styles.cell}
                >
                  <PhotoTile
                    photo={photo}
                    label={`Photo ${index + 1}`}
                    onPress={() =>
                      onOpenSheet({ kind: "photoViewer", photoId: photo.id })
                    }
                  />
                </ChangeHighlight>
              ))}
            </View>
          )}
        </SectionCard>
      )}
    </QueryContent>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.md },
  cell: {
    width: "33.33%",
    padding: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.card,
  },
});
