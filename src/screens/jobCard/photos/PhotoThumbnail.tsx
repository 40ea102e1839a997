import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { usePhotoUri } from "../../../hooks/usePhotos";
import { radii } from "../../../theme/tokens";
import type { Photo } from "../../../types/api";

/** Fills its parent, with a placeholder until the file is on this device. */
export function PhotoThumbnail({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const { data: uri, errorUpdateCount } = usePhotoUri(photo, "thumbnail");
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          // The enclosing button carries the label.
          accessibilityLabel=""
          source={{ uri }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={errorUpdateCount > 0 ? "cloud-offline" : "image"}
          size={26}
          color="muted"
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: radii.field,
      backgroundColor: colors.inset,
    },
  }),
);
