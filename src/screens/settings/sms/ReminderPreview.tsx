import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useServices } from "../../../context/ServicesProvider";
import { useShop } from "../../../context/ShopProvider";
import { addDays } from "../../../domain/localDate";
import { formatReminder } from "../../../domain/sms";
import {
  convertToLocalTime,
  convertToTimestamp,
} from "../../../domain/timeZone";
import { radii, spacing } from "../../../theme/tokens";

const EXAMPLE_REGISTRATION = "ABC123";
const EXAMPLE_MINUTE_OF_DAY = 9 * 60 + 30;

export function ReminderPreview() {
  const styles = useStyles();
  const { name, timeZone } = useShop();
  const { clock } = useServices();
  const today = convertToLocalTime(clock.getTimeMs(), timeZone).date;
  const start = convertToTimestamp(
    { date: addDays(today, 1), minuteOfDay: EXAMPLE_MINUTE_OF_DAY },
    timeZone,
  );
  return (
    <SectionCard icon="phone-portrait" title="What customers get">
      <SectionContent>
        <View style={styles.bubble}>
          <AppText>
            {formatReminder({
              shopName: name,
              registration: EXAMPLE_REGISTRATION,
              start,
              timeZone,
            })}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          Each booking is reminded once. Customers with no phone number, or who
          have replied STOP, aren’t texted.
        </AppText>
      </SectionContent>
    </SectionCard>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bubble: {
      maxWidth: 300,
      padding: spacing.md,
      borderRadius: radii.card,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.inset,
    },
  }),
);
