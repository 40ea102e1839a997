import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { usePhoto } from "../../../hooks/usePhotos";
import { sizes, spacing } from "../../../theme/tokens";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import type { SectionProps } from "../sectionProps";

interface Props extends Pick<SectionProps, "jobId" | "onOpenSheet"> {
  photoId: string | null;
}

/** Opens a dyno run's graph from under its row. It renders nothing if there is none. */
export function GraphPhotoLink({ jobId, photoId, onOpenSheet }: Props) {
  const photo = usePhoto(jobId, photoId);
  if (!photo) return null;
  return (
    <Touchable
      onPress={() => onOpenSheet({ kind: "photoViewer", photoId: photo.id })}
      style={styles.link}
    >
      <View style={styles.thumbnail}>
        <PhotoThumbnail photo={photo} />
      </View>
      <AppText variant="detailStrong" color="link">
        View graph
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  thumbnail: { height: sizes.touchTarget, aspectRatio: 4 / 3 },
});
