import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CallButton } from "../../components/CallButton";
import { ConnectionPill } from "../../components/ConnectionPill";
import { FooterButton } from "../../components/FooterButton";
import { IconButton } from "../../components/IconButton";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePaywall } from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import {
  getBookingWindow,
  getOccurrenceReference,
} from "../../domain/occurrences";
import { canChangeBookings } from "../../domain/permissions";
import { getLocalDate } from "../../domain/timeZone";
import { useBookingActions } from "../../hooks/useBookings";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import { spacing } from "../../theme/tokens";
import type { ScreenProps } from "../../types/navigation";
import { formatTimeRange } from "../../utils/formatBooking";
import { formatDuration, joinDetails } from "../../utils/formatText";
import { BookingLoader } from "./BookingLoader";
import { BookingSummary } from "./BookingSummary";
import { DeleteBookingSheet } from "./DeleteBookingSheet";
import { JobVehicleSheet } from "./JobVehicleSheet";

export function BookingScreen({ route }: ScreenProps<"Booking">) {
  return (
    <BookingLoader reference={route.params}>
      {(details) => <BookingContent details={details} />}
    </BookingLoader>
  );
}

function BookingContent({ details }: { details: BookingDetails }) {
  const { occurrence, vehicle, customer, job } = details;
  const navigation = useNavigation();
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();
  const canChange = canChangeBookings(useCurrentMember());
  const { requirePro } = usePaywall();
  const { showError } = useFeedback();
  const { convertToJob } = useBookingActions();
  const [openSheet, setOpenSheet] = useState<"delete" | "vehicle" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openJob(jobId: string): void {
    navigation.navigate("JobCard", { jobId }, { pop: true });
  }

  function openEditor(): void {
    navigation.navigate("EditBooking", getOccurrenceReference(occurrence));
  }

  function createJob(): void {
    if (!vehicle) return setOpenSheet("vehicle");
    const customerId = occurrence.customerId ?? vehicle.customerId;
    convertToJob(occurrence, { vehicleId: vehicle.id, customerId }).then(
      openJob,
      showError,
    );
  }

  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Booking" onBack={navigation.goBack}>
          <ConnectionPill />
          {canChange && (
            <IconButton
              icon="trash-outline"
              size={22}
              color="onBrand"
              accessibilityLabel="Delete booking"
              onPress={() =>
                requirePro("calendar", () => setOpenSheet("delete"))
              }
            />
          )}
        </HeaderBar>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="heading" color="onBrand">
              {formatters.formatLongDate(
                getLocalDate(occurrence.start, timeZone),
              )}
            </AppText>
            <AppText variant="detail" color="onBrand">
              {joinDetails(
                formatTimeRange(
                  getBookingWindow(occurrence),
                  timeZone,
                  formatters,
                ),
                formatDuration(occurrence.durationMin),
              )}
            </AppText>
          </View>
          {customer && <CallButton customer={customer} />}
        </View>
      </ScreenHeader>
      <ScreenContent>
        <BookingSummary details={details} />
      </ScreenContent>
      {(canChange || job) && (
        <ScreenFooter>
          {canChange && (
            <FooterButton
              variant="secondary"
              icon="create-outline"
              label="Edit"
              onPress={() => requirePro("calendar", openEditor)}
            />
          )}
          {job ? (
            <FooterButton
              icon="clipboard"
              label="Open job"
              onPress={() => openJob(job.id)}
            />
          ) : (
            <FooterButton
              icon="clipboard-outline"
              label="Create job"
              onPress={() => requirePro("calendar", createJob)}
            />
          )}
        </ScreenFooter>
      )}
      {openSheet === "delete" && (
        <DeleteBookingSheet
          details={details}
          onDeleted={navigation.goBack}
          onClose={closeSheet}
        />
      )}
      {openSheet === "vehicle" && (
        <JobVehicleSheet
          details={details}
          onCreated={openJob}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
});
