import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import { Touchable, type TouchableProps } from "../../../components/Touchable";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { radii, sizes, spacing } from "../../../theme/tokens";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
}

/** A round, labelled button for a `FullScreenModal`. */
export function OverlayButton({ icon, label, ...touchableProps }: Props) {
  const styles = useStyles();
  const isChecked = touchableProps["aria-checked"];
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <View style={[styles.circle, isChecked && styles.checked]}>
        <Icon name={icon} size={24} color={isChecked ? "black" : "white"} />
      </View>
      <AppText
        variant="captionStrong"
        color="white"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: { minWidth: 68, alignItems: "center", gap: spacing.xs },
    circle: {
      width: sizes.mainAction,
      height: sizes.mainAction,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
    },
    checked: { backgroundColor: colors.white },
  }),
);
