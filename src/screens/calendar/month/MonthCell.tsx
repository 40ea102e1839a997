import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import {
  type CalendarDay,
  type DaySegment,
  getSegmentKey,
} from "../../../domain/calendarLayout";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { fonts, spacing } from "../../../theme/tokens";
import { getBookingLabels } from "../../../utils/formatBooking";
import { formatCount } from "../../../utils/formatText";
import { DAY_NUMBER_SIZE, DayNumber } from "../DayNumber";
import { useBookingColors } from "../useBookingColors";

const CHIP_HEIGHT = 17;
const CHIP_GAP = 2;

interface Props {
  day: CalendarDay;
  height: number;
  isToday: boolean;
  isOutsideMonth: boolean;
  onPress(): void;
}

export function MonthCell({
  day: { date, segments },
  height,
  isToday,
  isOutsideMonth,
  onPress,
}: Props) {
  const styles = useStyles();
  const { formatLongDate } = useCalendarFormatters();
  const isWide = useIsWideLayout();
  const rowCount = Math.max(
    1,
    Math.floor(
      (height - DAY_NUMBER_SIZE - 2 * CHIP_GAP) / (CHIP_HEIGHT + CHIP_GAP),
    ),
  );
  // The count of hidden bookings takes the last row.
  const chipCount = segments.length > rowCount ? rowCount - 1 : segments.length;
  return (
    <Touchable
      accessibilityLabel={`${formatLongDate(date)}, ${formatCount(segments.length, "booking")}`}
      onPress={onPress}
      style={[
        styles.cell,
        isWide && styles.wideCell,
        isOutsideMonth && styles.outsideCell,
      ]}
    >
      <DayNumber date={date} isToday={isToday} isMuted={isOutsideMonth} />
      {segments.slice(0, chipCount).map((segment) => (
        <BookingChip
          key={getSegmentKey(segment)}
          segment={segment}
          isWide={isWide}
        />
      ))}
      {chipCount < segments.length && (
        <AppText
          color="muted"
          allowFontScaling={false}
          style={styles.hiddenCount}
        >
          +{segments.length - chipCount}
        </AppText>
      )}
    </Touchable>
  );
}

function BookingChip({
  segment,
  isWide,
}: {
  segment: DaySegment;
  isWide: boolean;
}) {
  const styles = useStyles();
  const { background, foreground: color } = useBookingColors(
    segment.occurrence.memberId,
  );
  const { title, subtitle } = getBookingLabels(segment.occurrence);
  return (
    <View
      style={[
        styles.chip,
        isWide && styles.wideChip,
        { backgroundColor: background },
      ]}
    >
      <AppText
        numberOfLines={1}
        ellipsizeMode="clip"
        allowFontScaling={false}
        style={[styles.title, { color }]}
      >
        {title}
      </AppText>
      {isWide && (
        <AppText
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.subtitle, { color }]}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      gap: CHIP_GAP,
      paddingTop: CHIP_GAP,
      paddingHorizontal: 1.5,
      overflow: "hidden",
    },
    wideCell: {
      paddingHorizontal: spacing.xs,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    outsideCell: { backgroundColor: colors.background },
    chip: {
      height: CHIP_HEIGHT,
      flexDirection: "row",
      justifyContent: "center",
      borderRadius: spacing.xs,
    },
    wideChip: { gap: 6, paddingHorizontal: 6 },
    title: {
      flexShrink: 1,
      fontFamily: fonts.condensedBold,
      fontSize: 12,
      lineHeight: CHIP_HEIGHT,
    },
    subtitle: { flex: 1, fontSize: 12, lineHeight: CHIP_HEIGHT },
    hiddenCount: {
      fontFamily: fonts.semiBold,
      fontSize: 11,
      lineHeight: CHIP_HEIGHT,
      textAlign: "center",
    },
  }),
);
