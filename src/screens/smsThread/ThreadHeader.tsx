import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { BackButton, ScreenHeader } from "../../components/ScreenHeader";
import { useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import { spacing } from "../../theme/tokens";

// In a narrower window the registration would truncate most names.
const MIN_WIDTH_FOR_REGISTRATION = 360;

interface Props {
  customerPhone: string;
  customerName?: string;
  registration?: string | null;
  onBack?(): void;
}

export function ThreadHeader({
  customerPhone,
  customerName,
  registration,
  onBack,
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  const phoneText = formatPhoneNumber(customerPhone, useShop().country);
  const name = customerName ?? phoneText;
  return (
    <ScreenHeader isBesideList={!onBack}>
      <View style={styles.row}>
        {onBack && <BackButton onPress={onBack} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? "subheading" : "title"}
            color="onBrand"
            numberOfLines={1}
          >
            {name}
          </AppText>
          {customerName && (
            <AppText variant="detail" color="onBrand" numberOfLines={1}>
              {phoneText}
            </AppText>
          )}
        </View>
        {registration && width / fontScale >= MIN_WIDTH_FOR_REGISTRATION && (
          <RegistrationPlate registration={registration} />
        )}
        <CallButton customer={{ name, phone: customerPhone }} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
});
