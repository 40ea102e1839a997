import { StyleSheet, View } from "react-native";

import { Touchable } from "../../../components/Touchable";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { OverlayButton } from "./OverlayButton";

const SHUTTER_SIZE = 80;

interface Props {
  isCameraReady: boolean;
  isCapturing: boolean;
  isLibraryEnabled: boolean;
  isTorchOn: boolean;
  onOpenLibrary(): void;
  onCapture(): void;
  onToggleTorch(): void;
}

export function CameraControls({
  isCameraReady,
  isCapturing,
  isLibraryEnabled,
  isTorchOn,
  onOpenLibrary,
  onCapture,
  onToggleTorch,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <OverlayButton
        icon="images"
        label="Library"
        disabled={!isLibraryEnabled}
        onPress={onOpenLibrary}
      />
      <Touchable
        accessibilityLabel="Take photo"
        disabled={!isCameraReady || isCapturing}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <OverlayButton
        icon="flashlight"
        label="Torch"
        role="switch"
        aria-checked={isTorchOn}
        disabled={!isCameraReady}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    controls: {
      width: "100%",
      maxWidth: sizes.maxContentWidth,
      alignSelf: "center",
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-around",
      paddingVertical: spacing.xl,
    },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: spacing.xs,
      borderWidth: spacing.xs,
      borderRadius: radii.pill,
      borderColor: colors.white,
    },
    shutterFill: {
      flex: 1,
      borderRadius: radii.pill,
      backgroundColor: colors.white,
    },
  }),
);
