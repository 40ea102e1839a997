import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { Touchable } from "../../../components/Touchable";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import { spacing } from "../../../theme/tokens";
import type { Photo } from "../../../types/api";
import { PhotoThumbnail } from "./PhotoThumbnail";

const BADGES: Record<Photo["uploadState"], BadgeProps | null> = {
  pending: { tone: "inverse", label: "Waiting", icon: "cloud-upload" },
  failed: { tone: "danger", label: "Failed", icon: "alert-circle" },
  uploaded: null,
};

interface Props {
  photo: Photo;
  label: string;
  onPress(): void;
}

/** A square thumbnail with its upload state, as wide as its parent. */
export function PhotoTile({ photo, label, onPress }: Props) {
  const styles = useStyles();
  const changeLabel = useRecentChangeLabel(photo.id);
  const isNarrow = useIsNarrowLayout();
  const badge = BADGES[photo.uploadState];
  return (
    <Touchable
      accessibilityLabel={badge ? `${label}, ${badge.label}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <PhotoThumbnail photo={photo} />
      {changeLabel && (
        <AppText variant="caption" numberOfLines={1} style={styles.changeLabel}>
          {changeLabel}
        </AppText>
      )}
      {badge && (
        <View style={styles.badge}>
          <Badge {...badge} icon={isNarrow ? undefined : badge.icon} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: { width: "100%", aspectRatio: 1 },
    changeLabel: {
      position: "absolute",
      top: 0,
      left: 0,
      right: 0,
      paddingBottom: 2,
      textAlign: "center",
      backgroundColor: colors.tint,
    },
    badge: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: spacing.xs,
      alignItems: "center",
    },
  }),
);
