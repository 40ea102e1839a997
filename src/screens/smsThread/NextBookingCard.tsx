import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { addDays } from "../../domain/localDate";
import {
  getOccurrenceReference,
  type Occurrence,
} from "../../domain/occurrences";
import { getLocalDate } from "../../domain/timeZone";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useMember } from "../../hooks/useMembers";
import { useToday } from "../../hooks/useShopTime";
import { spacing } from "../../theme/tokens";
import { getFirstName, getHeadline, joinDetails } from "../../utils/formatText";

function useDayLabel(timestamp: string): string {
  const { timeZone } = useShop();
  const today = useToday();
  const { formatShortDate } = useCalendarFormatters();
  const date = getLocalDate(timestamp, timeZone);
  if (date === today) return "Today";
  return date === addDays(today, 1) ? "Tomorrow" : formatShortDate(date);
}

export function NextBookingCard({ occurrence }: { occurrence: Occurrence }) {
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { start, notes, memberId } = occurrence;
  const mechanic = useMember(memberId);
  const dayLabel = useDayLabel(start);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={`${dayLabel}, ${formatTime(start)}`}
        subtitle={joinDetails(
          notes ? getHeadline(notes) : "Next booking",
          mechanic && getFirstName(mechanic.name),
        )}
        maxSubtitleLines={1}
        trailing={
          <AppText variant="detailStrong" color="link">
            Open
          </AppText>
        }
        onPress={() =>
          navigation.navigate("Booking", getOccurrenceReference(occurrence), {
            pop: true,
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md, zIndex: 1 },
});
