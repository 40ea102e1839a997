import { TextInput, View } from "react-native";

import { useBrandTheme } from "../../context/BrandThemeProvider";
import { Icon } from "../Icon";
import { FieldLayout } from "./FieldLayout";
import { useInputStyles } from "./useInputStyles";

export function ReadOnlyField({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  const styles = useInputStyles();
  const { colors } = useBrandTheme();
  return (
    <FieldLayout label={label}>
      <View style={[styles.box, styles.row, styles.readOnly]}>
        <Icon name="lock-closed" size={16} color="muted" />
        <TextInput
          readOnly
          accessibilityLabel={label}
          value={value}
          style={[styles.text, styles.rowText, { color: colors.muted }]}
        />
      </View>
    </FieldLayout>
  );
}
