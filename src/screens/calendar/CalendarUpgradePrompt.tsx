import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ScreenContent } from "../../components/Screen";
import { useBrandTheme } from "../../context/BrandThemeProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { createBookingColors } from "../../theme/createBookingColors";
import { MEMBER_COLORS } from "../../theme/palette";
import { spacing } from "../../theme/tokens";
import { BookingTile } from "./timeGrid/BookingTile";

const TILE_WIDTH = 90;
const ILLUSTRATION_COLUMNS = [
  [
    {
      title: "8:00",
      subtitle: "Front brakes",
      color: MEMBER_COLORS[2],
      marginTop: 0,
      height: 72,
    },
    {
      title: "10:00",
      subtitle: "Tune and dyno",
      color: MEMBER_COLORS[3],
      marginTop: 20,
      height: 96,
    },
  ],
  [
    {
      title: "8:30",
      subtitle: "Timing belt",
      color: MEMBER_COLORS[4],
      marginTop: 24,
      height: 100,
    },
    {
      title: "11:00",
      subtitle: "Fleet check",
      color: MEMBER_COLORS[0],
      marginTop: 12,
      height: 52,
    },
  ],
  [
    {
      title: "8:00",
      subtitle: "Battery",
      color: MEMBER_COLORS[3],
      marginTop: 0,
      height: 52,
    },
    {
      title: "9:30",
      subtitle: "Logbook service",
      color: MEMBER_COLORS[1],
      marginTop: 16,
      height: 84,
    },
  ],
];

/** What a free shop without bookings sees in place of the calendar. */
export function CalendarUpgradePrompt() {
  const { colorScheme } = useBrandTheme();
  const { openPaywall } = usePaywall();
  return (
    <ScreenContent contentContainerStyle={styles.content}>
      <Card aria-hidden style={styles.illustration}>
        {ILLUSTRATION_COLUMNS.map((tiles, index) => (
          <View key={index} style={styles.column}>
            {tiles.map(({ color, marginTop, ...tile }) => (
              <View key={tile.title} style={{ marginTop, height: tile.height }}>
                <BookingTile
                  {...tile}
                  width={TILE_WIDTH}
                  colors={createBookingColors(color, colorScheme)}
                />
              </View>
            ))}
          </View>
        ))}
      </Card>
      <AppText variant="heading" role="heading" style={styles.text}>
        See the whole week at a glance
      </AppText>
      <AppText variant="detail" color="muted" style={styles.text}>
        Book cars in, drag them to another day, repeat your regulars and turn a
        booking into a job with one tap. The calendar comes with Pro.
      </AppText>
      <Button
        label="Get the calendar with Pro"
        onPress={() => openPaywall("calendar")}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 420, justifyContent: "center" },
  illustration: {
    flexDirection: "row",
    gap: 6,
    padding: spacing.md,
    marginBottom: spacing.md,
  },
  column: { flex: 1 },
  text: { textAlign: "center" },
});
