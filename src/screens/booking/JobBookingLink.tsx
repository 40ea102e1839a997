import { useNavigation } from "@react-navigation/native";

import { Card } from "../../components/Card";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useFormatters } from "../../context/ShopProvider";
import { getOccurrenceReference } from "../../domain/occurrences";
import { useJobBooking } from "../../hooks/useBookings";
import { formatDuration, joinDetails } from "../../utils/formatText";

/** Opens the booking that a job came from. Renders nothing for any other job. */
export function JobBookingLink({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const booking = useJobBooking(jobId);
  if (!booking) return null;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title="Booked in"
        subtitle={joinDetails(
          formatDayAndTime(booking.start),
          formatDuration(booking.durationMin),
        )}
        trailing={<DisclosureIcon />}
        onPress={() =>
          navigation.navigate("Booking", getOccurrenceReference(booking), {
            pop: true,
          })
        }
      />
    </Card>
  );
}
