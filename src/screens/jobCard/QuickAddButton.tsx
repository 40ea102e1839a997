import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { radii, sizes } from "../../theme/tokens";

export function QuickAddButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name={icon} color="link" />
      <AppText variant="captionStrong" color="link" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      flex: 0.5,
      minWidth: sizes.touchTarget,
      minHeight: sizes.mainAction,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.button,
      backgroundColor: colors.tint,
    },
  }),
);
