import { FlashList } from "@shopify/flash-list";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { DividedList } from "../../../components/Divider";
import { EmptyState } from "../../../components/EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { QueryContent } from "../../../components/QueryContent";
import {
  type CalendarDay,
  getSegmentKey,
} from "../../../domain/calendarLayout";
import { getCalendarPeriod } from "../../../domain/calendarPeriod";
import type { LocalDate } from "../../../domain/localDate";
import { useCalendarDays } from "../../../hooks/useBookings";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { useToday } from "../../../hooks/useShopTime";
import { sizes, spacing } from "../../../theme/tokens";
import { joinDetails } from "../../../utils/formatText";
import type { CalendarViewProps } from "../calendarViewProps";
import { PeriodPages } from "../PeriodPages";
import { useEmptyPeriodTitle } from "../useEmptyPeriodTitle";
import { AgendaRow } from "./AgendaRow";

export function Agenda({ pager, ...pageProps }: CalendarViewProps) {
  const { width } = useWindowDimensions();
  return (
    <PeriodPages
      pager={pager}
      pageWidth={width}
      renderPage={(anchorDate, isVisible) => (
        <AgendaPage
          key={anchorDate}
          {...pageProps}
          anchorDate={anchorDate}
          isVisible={isVisible}
        />
      )}
    />
  );
}

interface PageProps extends Omit<CalendarViewProps, "pager"> {
  anchorDate: LocalDate;
  isVisible: boolean;
}

function AgendaPage({
  anchorDate,
  memberId,
  isVisible,
  onOpenBooking,
}: PageProps) {
  const { formatLongDate } = useCalendarFormatters();
  const today = useToday();
  const emptyTitle = useEmptyPeriodTitle(memberId);
  const query = useCalendarDays(
    getCalendarPeriod("agenda", anchorDate),
    memberId,
  );

  function renderDay({ date, segments }: CalendarDay) {
    return (
      <View style={styles.day}>
        <AppText
          variant="detailStrong"
          role="heading"
          color={date === today ? "link" : "muted"}
        >
          {joinDetails(date === today && "Today", formatLongDate(date))}
        </AppText>
        <Card>
          <DividedList>
            {segments.map((segment) => (
              <AgendaRow
                key={getSegmentKey(segment)}
                segment={segment}
                onPress={() => onOpenBooking(segment.occurrence)}
              />
            ))}
          </DividedList>
        </Card>
      </View>
    );
  }

  function renderDays(days: CalendarDay[]) {
    const bookedDays = days.filter(({ segments }) => segments.length > 0);
    if (bookedDays.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={emptyTitle}
          message={`The four weeks from ${formatLongDate(anchorDate)} are free. Swipe to see other weeks.`}
        />
      );
    }
    return (
      <FlashList
        data={bookedDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => renderDay(item)}
        contentContainerStyle={styles.list}
      />
    );
  }

  if (!isVisible) return null;
  return (
    <View style={[styles.page, query.isPending && styles.skeleton]}>
      <QueryContent query={query}>{renderDays}</QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  skeleton: { padding: spacing.lg },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  day: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
