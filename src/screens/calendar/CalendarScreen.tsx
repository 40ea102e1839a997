import { QueryContent } from "../../components/QueryContent";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { useShop } from "../../context/ShopProvider";
import { useHasAnyBooking } from "../../hooks/useBookings";
import { useCalendarView } from "../../hooks/useCalendarView";
import { Calendar } from "./Calendar";
import { CalendarUpgradePrompt } from "./CalendarUpgradePrompt";

export function CalendarScreen() {
  const shop = useShop();
  const hasAnyBookingQuery = useHasAnyBooking();
  const [view, saveView] = useCalendarView();
  const isReadable = shop.plan === "pro" || hasAnyBookingQuery.data;

  if (view && isReadable)
    return <Calendar initialView={view} onViewChange={saveView} />;
  return (
    <Screen>
      <ScreenHeader>
        <ShopHeaderTitle title="Calendar" />
      </ScreenHeader>
      <QueryContent query={hasAnyBookingQuery}>
        {() => !isReadable && <CalendarUpgradePrompt />}
      </QueryContent>
    </Screen>
  );
}
