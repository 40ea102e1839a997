import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { fonts } from "../theme/tokens";
import { AppText } from "./AppText";

export function RegistrationPlate({
  registration,
  isLarge,
}: {
  registration: string;
  isLarge?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={[styles.stripe, isLarge && styles.largeStripe]} />
      <AppText
        color="registrationText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.text, isLarge && styles.largeText]}
      >
        {registration}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    plate: {
      flexDirection: "row",
      flexShrink: 1,
      borderWidth: 1,
      borderRadius: 6,
      borderColor: colors.registrationText,
      backgroundColor: colors.white,
      overflow: "hidden",
    },
    stripe: { width: 8, backgroundColor: colors.registrationStripe },
    largeStripe: { width: 11, backgroundColor: colors.highlight },
    text: {
      flexShrink: 1,
      paddingHorizontal: 9,
      fontFamily: fonts.condensedBold,
      fontSize: 19,
      lineHeight: 28,
      letterSpacing: 1.4,
    },
    largeText: {
      paddingHorizontal: 12,
      fontSize: 26,
      lineHeight: 37,
      letterSpacing: 1.8,
    },
  }),
);
