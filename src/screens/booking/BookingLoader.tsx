import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import type { OccurrenceReference } from "../../domain/occurrences";
import { useBookingDetails } from "../../hooks/useBookings";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";

interface Props {
  reference: OccurrenceReference;
  children(details: BookingDetails): ReactNode;
}

/** Renders the booking's screen, or its loading, error or deleted state. */
export function BookingLoader({ reference, children }: Props) {
  const navigation = useNavigation();
  const query = useBookingDetails(reference);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Booking" onBack={navigation.goBack} />
      </ScreenHeader>
      <ScreenContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              title="This booking is gone"
              message="It was deleted, or its repeat was changed."
              action={{ label: "Go back", onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
