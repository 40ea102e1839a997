import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { MemberAvatar } from "../../components/MemberAvatar";
import { ScreenHeader } from "../../components/ScreenHeader";
import { OptionSheet } from "../../components/sheet/OptionSheet";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { Touchable } from "../../components/Touchable";
import { useAdapters } from "../../context/AdaptersContext";
import { createStylesHook } from "../../context/BrandThemeProvider";
import type { CalendarView } from "../../domain/calendarPeriod";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useAssignableMembers, useMember } from "../../hooks/useMembers";
import { useToday } from "../../hooks/useShopTime";
import { radii, sizes, spacing } from "../../theme/tokens";
import { MAX_GRID_FONT_SCALE } from "./calendarViewProps";
import { formatPeriodTitle } from "./formatPeriodTitle";
import type { PeriodPager } from "./usePeriodPager";

const MIN_REGULAR_TOOLBAR_WIDTH = 360;

const VIEW_LABELS: Record<CalendarView, string> = {
  day: "Day",
  threeDays: "3 days",
  workWeek: "Work week",
  week: "Week",
  month: "Month",
  agenda: "Agenda",
};
const VIEW_OPTIONS = Object.entries(VIEW_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const EVERYONE_OPTION = { value: "", label: "Everyone" };

interface Props {
  view: CalendarView;
  pager: PeriodPager;
  memberId: string | null;
  onSelectView(view: CalendarView): void;
  onSelectMember(memberId: string | null): void;
}

export function CalendarHeader({
  view,
  pager,
  memberId,
  onSelectView,
  onSelectMember,
}: Props) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_TOOLBAR_WIDTH;
  const formatters = useCalendarFormatters();
  const today = useToday();
  const { firstWeekday } = useAdapters().device;
  const selectedMember = useMember(memberId);
  const memberOptions = useAssignableMembers().map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const [openSheet, setOpenSheet] = useState<"view" | "member" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenHeader>
      <ShopHeaderTitle
        isPillCompact={isCompact}
        title={formatPeriodTitle(view, pager.anchorDate, {
          today,
          firstWeekday,
          formatters,
        })}
      />
      <View style={[styles.toolbar, isCompact && styles.compactToolbar]}>
        <View style={styles.navigation}>
          <View style={styles.pill} />
          <IconButton
            icon="chevron-back"
            size={18}
            color="onBrand"
            accessibilityLabel="Earlier"
            onPress={() => pager.scrollByPages(-1)}
          />
          <Touchable
            onPress={() => pager.showDate(today)}
            style={styles.control}
          >
            <ControlLabel text="Today" />
          </Touchable>
          <IconButton
            icon="chevron-forward"
            size={18}
            color="onBrand"
            accessibilityLabel="Later"
            onPress={() => pager.scrollByPages(1)}
          />
        </View>
        <Touchable
          accessibilityLabel={`View: ${VIEW_LABELS[view]}`}
          onPress={() => setOpenSheet("view")}
          style={[styles.control, styles.viewControl]}
        >
          <View style={styles.pill} />
          <ControlLabel text={VIEW_LABELS[view]} />
          {!isCompact && <Icon name="chevron-down" size={14} color="onBrand" />}
        </Touchable>
        <Touchable
          accessibilityLabel={`Mechanic: ${selectedMember?.name ?? EVERYONE_OPTION.label}`}
          onPress={() => setOpenSheet("member")}
          style={styles.control}
        >
          <View style={[styles.pill, selectedMember && styles.selectedPill]} />
          {selectedMember ? (
            <MemberAvatar memberId={memberId} />
          ) : (
            <Icon name="people" color="onBrand" />
          )}
        </Touchable>
      </View>
      {openSheet === "view" && (
        <OptionSheet
          title="View"
          options={VIEW_OPTIONS}
          selectedValue={view}
          onSelect={(value) => onSelectView(value as CalendarView)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "member" && (
        <OptionSheet
          title="Show bookings for"
          options={[EVERYONE_OPTION, ...memberOptions]}
          selectedValue={memberId ?? EVERYONE_OPTION.value}
          onSelect={(value) => onSelectMember(value || null)}
          onClose={closeSheet}
        />
      )}
    </ScreenHeader>
  );
}

function ControlLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText
      variant="detailStrong"
      color="onBrand"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: "row",
      gap: 6,
      marginTop: -spacing.sm,
      marginBottom: -spacing.sm,
    },
    compactToolbar: { marginHorizontal: -spacing.sm },
    navigation: { flexDirection: "row", marginRight: "auto" },
    control: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
    },
    viewControl: { flexShrink: 1, paddingHorizontal: 10 },
    label: { flexShrink: 1 },
    // The visible shape is shorter than the touch target around it.
    pill: {
      position: "absolute",
      top: spacing.xs,
      bottom: spacing.xs,
      left: 0,
      right: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.brandOverlay,
    },
    selectedPill: { backgroundColor: colors.tint },
  }),
);
