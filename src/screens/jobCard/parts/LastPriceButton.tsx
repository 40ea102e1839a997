import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useFormatters } from "../../../context/ShopProvider";
import { sizes } from "../../../theme/tokens";

export function LastPriceButton({
  price,
  onAccept,
}: {
  price: string;
  onAccept(price: string): void;
}) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <Button
      variant="secondary"
      icon="pricetag"
      label={`Use last price ${formatMoney(price)}`}
      onPress={() => onAccept(price)}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.touchTarget,
      borderWidth: 1,
      borderColor: colors.link,
    },
  }),
);
