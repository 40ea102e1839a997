import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { IconTile } from "../../components/IconTile";
import { JobStatusBadge } from "../../components/JobStatusBadge";
import { ListRow } from "../../components/ListRow";
import { MemberAvatar } from "../../components/MemberAvatar";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useFormatters } from "../../context/ShopProvider";
import { getLocalDate } from "../../domain/timeZone";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useMember } from "../../hooks/useMembers";
import type {
  BookingDetails,
  SeriesPosition,
} from "../../services/bookings/bookingDetailsService";
import { describeRecurrence } from "../../utils/formatBooking";
import { abbreviateName, joinDetails } from "../../utils/formatText";
import { BookingCustomerRow } from "./BookingCustomerRow";
import { BookingVehicleRow } from "./BookingVehicleRow";
import { ReminderCard } from "./ReminderCard";

export function BookingSummary({ details }: { details: BookingDetails }) {
  const { occurrence, seriesPosition, vehicle, customer, job } = details;
  const { formatDayAndTime } = useFormatters();
  const mechanic = useMember(occurrence.memberId);
  const editor = useMember(occurrence.updatedBy);
  return (
    <>
      <Card>
        <DividedList>
          <BookingVehicleRow vehicle={vehicle} />
          {customer && <BookingCustomerRow customer={customer} />}
          <ListRow
            leading={
              mechanic ? (
                <MemberAvatar memberId={mechanic.id} size={32} />
              ) : (
                <IconTile icon="construct" />
              )
            }
            title={mechanic?.name ?? "Unassigned"}
            subtitle="Mechanic"
          />
          {seriesPosition && <RecurrenceRow position={seriesPosition} />}
          {job && (
            <ListRow
              leading={<IconTile icon="clipboard" />}
              title="Job created"
              subtitle={formatDayAndTime(job.createdAt)}
              trailing={<JobStatusBadge status={job.status} />}
            />
          )}
        </DividedList>
      </Card>
      <ReminderCard details={details} />
      {occurrence.notes && (
        <SectionCard icon="document-text" title="Notes">
          <SectionContent>
            <AppText selectable>{occurrence.notes}</AppText>
          </SectionContent>
        </SectionCard>
      )}
      {editor && (
        <AppText variant="caption" color="muted">
          {joinDetails(
            `Last changed by ${abbreviateName(editor.name)}`,
            formatDayAndTime(occurrence.updatedAt),
          )}
        </AppText>
      )}
    </>
  );
}

function RecurrenceRow({ position }: { position: SeriesPosition }) {
  const formatters = useCalendarFormatters();
  const { series, remainingRecurrence, index, timeZone } = position;
  const remainingCount = remainingRecurrence.occurrenceCount;
  return (
    <ListRow
      leading={<IconTile icon="repeat" />}
      title={describeRecurrence(
        { ...remainingRecurrence, occurrenceCount: null },
        getLocalDate(series.start, timeZone),
        formatters,
      )}
      subtitle={joinDetails(
        remainingCount !== null &&
          `Visit ${index + 1} of ${index + remainingCount}`,
        position.isModified && "This one was changed on its own",
      )}
    />
  );
}
