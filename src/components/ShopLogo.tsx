import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useMediaUri } from "../hooks/useMedia";
import { radii, spacing } from "../theme/tokens";

// A wider logo would crowd out the title on a small phone.
const MAX_ASPECT_RATIO = 1.75;

interface Props {
  logoKey: string | null;
  height: number;
}

/**
 * Renders nothing until the logo is on the device. It sits on white, as on an invoice,
 * because a transparent logo in the shop's colour would vanish on the header.
 */
export function ShopLogo({ logoKey, height }: Props) {
  const styles = useStyles();
  const uri = useMediaUri(logoKey).data;
  const [aspectRatio, setAspectRatio] = useState(1);
  if (!uri) return null;
  const width = height * Math.min(Math.max(aspectRatio, 1), MAX_ASPECT_RATIO);
  return (
    <View style={[styles.tile, { width, height }]}>
      <Image
        accessible
        accessibilityLabel="Shop logo"
        source={{ uri }}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      padding: spacing.xs,
      borderRadius: radii.tile,
      backgroundColor: colors.white,
    },
    image: { flex: 1 },
  }),
);
