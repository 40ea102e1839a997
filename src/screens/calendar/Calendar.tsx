import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { FloatingButton } from "../../components/FloatingButton";
import { Screen } from "../../components/Screen";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import {
  type CalendarView,
  getDefaultBookingStart,
} from "../../domain/calendarPeriod";
import type { LocalDate } from "../../domain/localDate";
import {
  getOccurrenceReference,
  type Occurrence,
} from "../../domain/occurrences";
import { canChangeBookings } from "../../domain/permissions";
import { convertToTimestamp } from "../../domain/timeZone";
import { useBookingActions } from "../../hooks/useBookings";
import { useShopClock, useToday } from "../../hooks/useShopTime";
import type { BookingSlot } from "../../services/bookings/bookingService";
import { Agenda } from "./agenda/Agenda";
import { CalendarHeader } from "./CalendarHeader";
import { CalendarNotices } from "./CalendarNotices";
import { MonthGrid } from "./month/MonthGrid";
import { TimeGrid } from "./timeGrid/TimeGrid";
import { usePeriodPager } from "./usePeriodPager";
import { useRevealRouteDate } from "./useRevealRouteDate";

interface Props {
  initialView: CalendarView;
  /** Called when the user chooses a view, and not when the month opens a day. */
  onViewChange(view: CalendarView): void;
}

export function Calendar({ initialView, onViewChange }: Props) {
  const navigation = useNavigation();
  const { plan, timeZone } = useShop();
  const { requirePro } = usePaywall();
  const { showError } = useFeedback();
  const { moveDraftToSlot } = useBookingActions();
  const canBook = canChangeBookings(useCurrentMember());
  const getLocalTime = useShopClock();
  const [view, setView] = useState(initialView);
  const [memberId, setMemberId] = useState<string | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const pager = usePeriodPager(view, useToday());
  useRevealRouteDate(view, pager);

  function selectView(selectedView: CalendarView): void {
    pager.showDate(pager.anchorDate);
    setView(selectedView);
    onViewChange(selectedView);
  }

  function openDay(date: LocalDate): void {
    if (pager.isScrolling()) return;
    pager.showDate(date);
    setView("day");
  }

  function openBooking(occurrence: Occurrence): void {
    if (pager.isScrolling()) return;
    navigation.navigate("Booking", getOccurrenceReference(occurrence));
  }

  function startBooking(slot: BookingSlot): void {
    requirePro("calendar", () => navigation.navigate("NewBooking", slot));
  }

  /** A restored draft would otherwise override the tapped time. */
  function startBookingAtTappedSlot(slot: BookingSlot): void {
    moveDraftToSlot(slot).then(() => startBooking(slot), showError);
  }

  function startDefaultBooking(): void {
    const localStart = getDefaultBookingStart(
      view,
      pager.anchorDate,
      getLocalTime(),
    );
    startBooking({
      start: convertToTimestamp(localStart, timeZone),
      memberId,
    });
  }

  return (
    <Screen>
      <CalendarHeader
        view={view}
        pager={pager}
        memberId={memberId}
        onSelectView={selectView}
        onSelectMember={setMemberId}
      />
      <CalendarNotices />
      <GestureDetector gesture={pager.swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.body}>
          {view === "month" && (
            <MonthGrid pager={pager} memberId={memberId} onOpenDay={openDay} />
          )}
          {view === "agenda" && (
            <Agenda
              pager={pager}
              memberId={memberId}
              onOpenBooking={openBooking}
            />
          )}
          {view !== "month" && view !== "agenda" && (
            <TimeGrid
              view={view}
              pager={pager}
              memberId={memberId}
              canDrag={canBook && plan === "pro"}
              onDraggingChange={setIsDragging}
              onOpenBooking={openBooking}
              onPressSlot={canBook ? startBookingAtTappedSlot : undefined}
            />
          )}
        </View>
      </GestureDetector>
      {/* The month does not scroll, so the button would cover its last days. */}
      {canBook && view !== "month" && !isDragging && (
        <FloatingButton label="Booking" onPress={startDefaultBooking} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
