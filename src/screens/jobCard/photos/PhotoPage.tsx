import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useBrandTheme } from "../../../context/BrandThemeProvider";
import { usePhotoUri } from "../../../hooks/usePhotos";
import { spacing } from "../../../theme/tokens";
import type { Photo } from "../../../types/api";
import { ZoomableView, type ZoomProps } from "./ZoomableView";

const MISSING_FILE_MESSAGES: Record<Photo["uploadState"], string> = {
  pending: "This photo will appear once the device that took it is online.",
  failed: "This photo didn’t upload. Try again from the device that took it.",
  uploaded:
    "This photo isn’t on this device yet. It will load once you’re online.",
};

/** Shows the thumbnail until the full-size file is on this device. */
export function PhotoPage({
  photo,
  ...zoomProps
}: ZoomProps & { photo: Photo }) {
  const { colors } = useBrandTheme();
  const thumbnail = usePhotoUri(photo, "thumbnail");
  const fullSize = usePhotoUri(photo, "full");
  const uri = fullSize.data ?? thumbnail.data;
  const { width, height } = zoomProps;

  if (uri) {
    return (
      <ZoomableView {...zoomProps}>
        <Image
          accessible
          accessibilityLabel="Job photo"
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    );
  }
  return (
    <View style={[styles.placeholder, { width, height }]}>
      {fullSize.isFetched ? (
        <>
          <Icon name="image-outline" size={52} color="white" />
          <AppText color="white" style={styles.message}>
            {MISSING_FILE_MESSAGES[photo.uploadState]}
          </AppText>
        </>
      ) : (
        <ActivityIndicator color={colors.white} aria-label="Loading photo" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  message: { maxWidth: 280, textAlign: "center" },
});
