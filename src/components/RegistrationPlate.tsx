import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { fonts } from "../theme/tokens";
import { AppText } from "./AppText";

const MAX_FULL_SIZE_LENGTH = 7;

interface Props {
  registration: string;
  isLarge?: boolean;
  /** Brightens the stripe, which would otherwise match a header. Defaults to `isLarge`. */
  isOnBrand?: boolean;
}

export function RegistrationPlate({
  registration,
  isLarge,
  isOnBrand = isLarge,
}: Props) {
  const styles = useStyles();
  const isCondensed = registration.length > MAX_FULL_SIZE_LENGTH;
  return (
    <View style={styles.plate}>
      <View
        style={[
          styles.stripe,
          isLarge && styles.largeStripe,
          isOnBrand && styles.onBrandStripe,
        ]}
      />
      <AppText
        color="registrationText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[
          styles.text,
          isLarge && styles.largeText,
          isCondensed &&
            (isLarge ? styles.largeCondensedText : styles.condensedText),
        ]}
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
    largeStripe: { width: 11 },
    onBrandStripe: { backgroundColor: colors.highlight },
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
    condensedText: { fontSize: 16, letterSpacing: 0.4 },
    largeCondensedText: { fontSize: 20, letterSpacing: 0.3 },
  }),
);
