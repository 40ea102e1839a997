import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/MemberAvatar";
import type { LocalDate } from "../../../domain/localDate";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { useMember } from "../../../hooks/useMembers";
import { useToday } from "../../../hooks/useShopTime";
import { getFirstName } from "../../../utils/formatText";
import { MAX_GRID_FONT_SCALE } from "../calendarViewProps";
import { DayNumber } from "../DayNumber";
import { useBookingColors } from "../useBookingColors";
import { ScrolledColumns } from "./ScrolledColumns";
import { type GridPageOptions, useGridColumns } from "./useGridColumns";

interface Props extends GridPageOptions {
  columnOffset: SharedValue<number>;
}

export function ColumnHeadings({ columnOffset, ...options }: Props) {
  const today = useToday();
  const { columns, overflowWidth } = useGridColumns(options);
  return (
    <ScrolledColumns columnOffset={columnOffset} overflowWidth={overflowWidth}>
      {columns.map(({ date, memberId }) =>
        memberId === undefined ? (
          <DateHeading key={date} date={date} isToday={date === today} />
        ) : (
          <MemberHeading key={memberId} memberId={memberId} />
        ),
      )}
    </ScrolledColumns>
  );
}

function DateHeading({ date, isToday }: { date: LocalDate; isToday: boolean }) {
  const { formatLongDate, formatShortWeekday } = useCalendarFormatters();
  return (
    <View
      accessible
      role="heading"
      accessibilityLabel={formatLongDate(date)}
      style={styles.heading}
    >
      <HeadingLabel text={formatShortWeekday(date)} />
      <DayNumber date={date} isToday={isToday} />
    </View>
  );
}

function MemberHeading({ memberId }: { memberId: string | null }) {
  const member = useMember(memberId);
  const colors = useBookingColors(memberId);
  return (
    <View accessible role="heading" style={styles.heading}>
      <Avatar name={member?.name ?? "?"} color={colors.solid} />
      <HeadingLabel text={member ? getFirstName(member.name) : "Unassigned"} />
    </View>
  );
}

function HeadingLabel({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1 },
});
