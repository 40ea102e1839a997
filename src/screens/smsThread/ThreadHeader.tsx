import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { BackButton, ScreenHeader } from "../../components/ScreenHeader";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { spacing } from "../../theme/tokens";

interface CustomerProps {
  customerPhone: string;
  customerName?: string;
  registration?: string | null;
}

interface Props extends CustomerProps {
  /** Undefined beside the list, where the header continues the list's gradient. */
  onBack?(): void;
}

export function ThreadHeader({ onBack, ...customerProps }: Props) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const isFocused = useIsFocused();
  if (!onBack) {
    return (
      <ScreenHeader isBesideList>
        <View style={styles.row}>
          <CustomerSummary {...customerProps} isOnBrand />
        </View>
      </ScreenHeader>
    );
  }
  return (
    <View style={[styles.row, styles.bar, { paddingTop }]}>
      {isFocused && <StatusBar style="auto" />}
      <BackButton color="text" onPress={onBack} />
      <CustomerSummary {...customerProps} isOnBrand={false} />
    </View>
  );
}

function CustomerSummary({
  customerPhone,
  customerName,
  registration,
  isOnBrand,
}: CustomerProps & { isOnBrand: boolean }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const phoneText = formatPhoneNumber(customerPhone, useShop().country);
  const name = customerName ?? phoneText;
  return (
    <>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isOnBrand ? "title" : "subheading"}
          color={isOnBrand ? "onBrand" : "text"}
          numberOfLines={1}
        >
          {name}
        </AppText>
        {customerName && (
          <AppText
            variant="detail"
            color={isOnBrand ? "onBrand" : "muted"}
            numberOfLines={1}
          >
            {phoneText}
          </AppText>
        )}
      </View>
      {registration && !isNarrow && (
        <RegistrationPlate registration={registration} isOnBrand={isOnBrand} />
      )}
      <CallButton
        customer={{ name, phone: customerPhone }}
        isOnBrand={isOnBrand}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    bar: {
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingBottom: spacing.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    titles: { flex: 1 },
  }),
);
