import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { QueryContent } from "../../../components/QueryContent";
import { useAdapters } from "../../../context/AdaptersContext";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { getCalendarPeriod } from "../../../domain/calendarPeriod";
import {
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from "../../../domain/localDate";
import { useCalendarDays } from "../../../hooks/useBookings";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { useToday } from "../../../hooks/useShopTime";
import { spacing } from "../../../theme/tokens";
import { groupBy } from "../../../utils/groupBy";
import {
  type CalendarViewProps,
  MAX_GRID_FONT_SCALE,
} from "../calendarViewProps";
import { PeriodPages } from "../PeriodPages";
import { useLayoutSize } from "../useLayoutSize";
import { MonthCell } from "./MonthCell";

interface Props extends Pick<CalendarViewProps, "pager" | "memberId"> {
  onOpenDay(date: LocalDate): void;
}

export function MonthGrid({ pager, ...pageProps }: Props) {
  const styles = useStyles();
  const { formatShortWeekday } = useCalendarFormatters();
  const { firstWeekday } = useAdapters().device;
  const [{ width, height }, handleLayout] = useLayoutSize();
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {listDates(
          getWeekStart(pager.anchorDate, firstWeekday),
          DAYS_PER_WEEK,
        ).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatShortWeekday(date)}
          </AppText>
        ))}
      </View>
      <View onLayout={handleLayout} style={styles.weeks}>
        <PeriodPages
          pager={pager}
          pageWidth={width}
          renderPage={(anchorDate, isVisible) => (
            <MonthPage
              {...pageProps}
              anchorDate={anchorDate}
              height={height}
              isVisible={isVisible}
            />
          )}
        />
      </View>
    </>
  );
}

interface PageProps extends Omit<Props, "pager"> {
  anchorDate: LocalDate;
  height: number;
  isVisible: boolean;
}

function MonthPage({
  anchorDate,
  memberId,
  height,
  isVisible,
  onOpenDay,
}: PageProps) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useAdapters().device;
  const period = getCalendarPeriod("month", anchorDate, firstWeekday);
  const query = useCalendarDays(period, memberId);
  const cellHeight = height / (period.dayCount / DAYS_PER_WEEK);
  if (!isVisible) return null;
  return (
    <View style={[styles.page, query.isPending && styles.skeleton]}>
      <QueryContent query={query}>
        {(days) =>
          [
            ...groupBy(days, ({ date }) => getWeekStart(date, firstWeekday)),
          ].map(([weekStart, weekDays]) => (
            <View key={weekStart} style={styles.week}>
              {weekDays.map((day) => (
                <MonthCell
                  key={day.date}
                  day={day}
                  height={cellHeight}
                  isToday={day.date === today}
                  isOutsideMonth={
                    getMonthStart(day.date) !== getMonthStart(anchorDate)
                  }
                  onPress={() => onOpenDay(day.date)}
                />
              ))}
            </View>
          ))
        }
      </QueryContent>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    weekdays: {
      flexDirection: "row",
      paddingVertical: 6,
      backgroundColor: colors.surface,
    },
    weekday: { flex: 1, textAlign: "center" },
    weeks: { flex: 1, backgroundColor: colors.surface },
    page: { flex: 1 },
    skeleton: { padding: spacing.lg, backgroundColor: colors.background },
    week: {
      flex: 1,
      flexDirection: "row",
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  }),
);
