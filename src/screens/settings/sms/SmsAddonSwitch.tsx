import { useField } from "formik";
import { Switch } from "react-native";

import { Card } from "../../../components/Card";
import { useIsFormReadOnly } from "../../../components/form/ReadOnlyFormContext";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useBrandTheme } from "../../../context/BrandThemeProvider";

const LABEL = "Text customers";

export function SmsAddonSwitch() {
  const { colors } = useBrandTheme();
  const [{ value }, , { setValue }] = useField<boolean>("smsAddon");
  const isReadOnly = useIsFormReadOnly();

  function toggleAddon(): void {
    void setValue(!value);
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="chatbubbles" />}
        title={LABEL}
        subtitle="Booking reminders and replies"
        onPress={isReadOnly ? undefined : toggleAddon}
        control={
          <Switch
            accessibilityLabel={LABEL}
            value={value}
            disabled={isReadOnly}
            onValueChange={toggleAddon}
            trackColor={{ false: colors.muted, true: colors.brand }}
            thumbColor={colors.white}
          />
        }
      />
    </Card>
  );
}
